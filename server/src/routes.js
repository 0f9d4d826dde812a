import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { healthRoutes } from './health/routes.js';
import { logRoutes } from './logs/routes.js';
import { syncRoutes } from './sync/routes.js';

/** @type {import('./http/createRouter.js').Route[]} */
export const routes = [
  ...accountRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...healthRoutes,
  ...logRoutes,
  ...syncRoutes,
];
