import type { RouteHandlers } from '../types';

export const messageRoutes: RouteHandlers = {};
