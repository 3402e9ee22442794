import { accountDeletionRoutes } from './accountDeletion/routes.js';
import { authRoutes } from './auth/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { collectionRoutes } from './collections/routes.js';
import { commentRoutes } from './comments/routes.js';
import { feedRoutes } from './feed/routes.js';
import { followRoutes } from './follows/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { leaderboardRoutes } from './leaderboard/routes.js';
import { lookRoutes } from './looks/routes.js';
import { magicLinkRoutes } from './magicLinks/routes.js';
import { mediaRoutes } from './media/routes.js';
import { messageRoutes } from './messages/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { tagRoutes } from './tags/routes.js';
import { userRoutes } from './users/routes.js';
import { voteRoutes } from './votes/routes.js';

// Express tries routes in order, so the most frequent come first.
export const routes: Route[] = [
  ...voteRoutes,
  ...feedRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...magicLinkRoutes,
  ...userRoutes,
  ...accountDeletionRoutes,
  ...mediaRoutes,
  ...lookRoutes,
  ...tagRoutes,
  ...commentRoutes,
  ...followRoutes,
  ...collectionRoutes,
  ...leaderboardRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...blockRoutes,
  ...moderationRoutes,
];
