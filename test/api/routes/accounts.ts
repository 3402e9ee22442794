import type { RouteHandlers } from '../types';

export const accountRoutes: RouteHandlers = {};
