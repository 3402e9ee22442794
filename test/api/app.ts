import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import multer from 'multer';

import { authenticateRequest, PUBLIC_ROUTE_PATTERN } from './authentication';
import { HttpError } from './errors';
import { interceptRequest } from './requests';
import { routeHandlers } from './routes';
import type { ApiRequest, RouteHandler, RouteKey } from './types';

function createRequestHandler(route: RouteKey): RequestHandler {
  // RouteHandlers has already checked each handler against the types of its own route.
  const handleRoute = routeHandlers[route] as RouteHandler<RouteKey>;

  return async ({ params, query, body, file, headers, socket }, response) => {
    const request: ApiRequest<RouteKey> = {
      route,
      params,
      query: query as Record<string, string>,
      body: file ? { ...body, file: file.buffer.toString() } : body,
      headers,
    };

    const failure = await interceptRequest(request);
    if (failure === 'connection_dropped') return socket.destroy();
    if (failure && failure !== 'response_lost') {
      throw new HttpError(failure.status, failure.code, failure.fields);
    }

    if (!PUBLIC_ROUTE_PATTERN.test(route)) authenticateRequest(headers);
    // A getter, because a public route has no viewer. A spread would call it.
    const context = {
      get viewer() {
        return authenticateRequest(headers);
      },
    };
    const responseBody = handleRoute(Object.assign(context, request));

    if (failure === 'response_lost') return socket.destroy();
    return response.status(responseBody === undefined ? 204 : 200).send(responseBody);
  };
}

const sendErrorResponse: ErrorRequestHandler = (error, request, response, _next) => {
  // The client disconnected while its request body was being read.
  if (request.socket.destroyed) return;

  // Any other error is a defect in a route handler. Console output fails the test.
  if (!(error instanceof HttpError)) console.error(error);
  const { status = 500, code, message, fields } = error;
  response.status(status).json({ error: { code, message, fields } });
};

export const app = express();

app.use(express.json(), multer().single('file'));
for (const route of Object.keys(routeHandlers) as RouteKey[]) {
  const [method, path = ''] = route.split(' ');
  const handleRequest = createRequestHandler(route);
  app.all(path.replace(/\{(\w+)\}/g, ':$1'), (request, response, next) =>
    request.method === method ? handleRequest(request, response, next) : next(),
  );
}
app.use(sendErrorResponse);
