import type { RouteHandlers } from '../types';

export const commentRoutes: RouteHandlers = {};
