import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors.js';
import { ApiError } from './errors.js';

export function convertToApiError(error: unknown) {
  if (error instanceof ApiError) return error;
  // Express throws this for a malformed percent-encoding in a path parameter.
  if (error instanceof URIError) return new ApiError(400, 'invalid_input', error.message);
  if (isForeignKeyViolation(error)) {
    return new ApiError(404, 'not_found', 'A referenced row was deleted during the request');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable', {
      cause: error,
    });
  }
  return new ApiError(500, 'internal_error', 'Unexpected server error', { cause: error });
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);

  const apiError = convertToApiError(error);
  // pino-http logs response.err with the request.
  if (apiError.status >= 500) response.err = apiError;
  const { retryAfterSec } = apiError.details;
  if (retryAfterSec !== undefined) response.set('Retry-After', String(retryAfterSec));
  response.status(apiError.status).type('json').json(apiError.toResponse());
};
