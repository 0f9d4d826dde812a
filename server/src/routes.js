import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { avatarRoutes } from './avatars/routes.js';
import { blockRoutes } from './blocks/routes.js';
import { bookmarkRoutes } from './bookmarks/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { commentRoutes } from './comments/routes.js';
import { compareRoutes } from './compare/routes.js';
import { concertRoutes } from './concerts/routes.js';
import { contactRoutes } from './contacts/routes.js';
import { diaryRoutes } from './diary/routes.js';
import { exportRoutes } from './exports/routes.js';
import { feedRoutes } from './feed/routes.js';
import { followRoutes } from './follows/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { likeRoutes } from './likes/routes.js';
import { listRoutes } from './lists/routes.js';
import { logRoutes } from './logs/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { pageRoutes } from './pages/routes.js';
import { reportRoutes } from './reports/routes.js';
import { syncRoutes } from './sync/routes.js';
import { userRoutes } from './users/routes.js';
import { venueRoutes } from './venues/routes.js';

/** @type {import('./http/createRouter.js').Route[]} */
export const routes = [
  ...accountRoutes,
  ...authRoutes,
  ...avatarRoutes,
  ...blockRoutes,
  ...bookmarkRoutes,
  ...catalogRoutes,
  ...commentRoutes,
  ...compareRoutes,
  ...concertRoutes,
  ...contactRoutes,
  ...diaryRoutes,
  ...exportRoutes,
  ...feedRoutes,
  ...followRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...likeRoutes,
  ...listRoutes,
  ...logRoutes,
  ...notificationRoutes,
  ...pageRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...userRoutes,
  ...venueRoutes,
];
