import type { ErrorCode } from '../../src/types/api.generated';

/** Thrown by a route handler to send an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly fields?: Record<string, string>,
  ) {
    super(`The in-memory API responded with ${status} ${code}`);
  }
}
