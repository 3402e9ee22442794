import type { RouteHandlers } from '../types';

export const socialRoutes: RouteHandlers = {};
