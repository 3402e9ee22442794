import type { ErrorCode } from '../../src/types/api.generated';
import { createTable } from './table';
import type { ApiRequest, RouteKey } from './types';

/**
 * `connection_dropped` closes the connection before the route runs, and `response_lost` after it
 * has run.
 */
type Failure =
  | { status: number; code: ErrorCode; fields?: Record<string, string> }
  | 'connection_dropped'
  | 'response_lost';

const SERVER_FAILURE: Failure = { status: 503, code: 'database_unavailable' };

const recordedRequests: ApiRequest<RouteKey>[] = [];
const failuresByRoute = createTable<{ failure: Failure; remainingCount: number }>();
const pausesByRoute = createTable<Promise<void>>();

beforeEach(() => {
  recordedRequests.length = 0;
});

/** Returns the requests that reached any of `routes`, failed ones included, oldest first. */
export function getRequests<Key extends RouteKey>(...routes: Key[]) {
  return recordedRequests.filter((request) =>
    routes.some((route) => route === request.route),
  ) as ApiRequest<Key>[];
}

export function failNextRequest(route: RouteKey, failure = SERVER_FAILURE) {
  failuresByRoute.set(route, { failure, remainingCount: 1 });
}

/** Fails every request to `route` until the returned function is called. */
export function failRequests(route: RouteKey, failure = SERVER_FAILURE): () => void {
  failuresByRoute.set(route, { failure, remainingCount: Infinity });
  return () => failuresByRoute.delete(route);
}

/** Keeps requests to `route` pending until the returned function is called. */
export function pauseRequests(route: RouteKey): () => void {
  let resumeRequests: () => void;
  pausesByRoute.set(route, new Promise((resolve) => (resumeRequests = resolve)));
  return () => resumeRequests();
}

/** Records a request, waits while its route is paused, and returns the failure injected for it. */
export async function interceptRequest(request: ApiRequest<RouteKey>): Promise<Failure | null> {
  recordedRequests.push(request);
  await pausesByRoute.get(request.route);

  const injection = failuresByRoute.get(request.route);
  if (!injection?.remainingCount) return null;
  injection.remainingCount -= 1;
  return injection.failure;
}
