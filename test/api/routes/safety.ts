import type { RouteHandlers } from '../types';

export const safetyRoutes: RouteHandlers = {};
