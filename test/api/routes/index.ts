import type { RouteHandlers } from '../types';
import { accountRoutes } from './accounts';
import { authRoutes } from './auth';
import { commentRoutes } from './comments';
import { feedRoutes } from './feed';
import { lookRoutes } from './looks';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';
import { safetyRoutes } from './safety';
import { socialRoutes } from './social';
import { userRoutes } from './users';

export const routeHandlers: RouteHandlers = {
  'GET /health': () => ({ status: 'ok' }),
  ...accountRoutes,
  ...authRoutes,
  ...commentRoutes,
  ...feedRoutes,
  ...lookRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...safetyRoutes,
  ...socialRoutes,
  ...userRoutes,
};
