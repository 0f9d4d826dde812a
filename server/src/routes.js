import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { concertRoutes } from './concerts/routes.js';
import { exportRoutes } from './exports/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { listRoutes } from './lists/routes.js';
import { logRoutes } from './logs/routes.js';
import { syncRoutes } from './sync/routes.js';
import { venueRoutes } from './venues/routes.js';

/** @type {import('./http/createRouter.js').Route[]} */
export const routes = [
  ...accountRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...concertRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...listRoutes,
  ...logRoutes,
  ...syncRoutes,
  ...venueRoutes,
];
