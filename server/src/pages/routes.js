import { associationRoutes } from './associationRoutes.js';
import { landingRoutes } from './landingRoutes.js';
import { renderPage } from './rendering.js';

const legalPages = [
  { path: '/terms', templateName: 'terms', title: 'Terms of use' },
  { path: '/privacy', templateName: 'privacy', title: 'Privacy' },
  {
    path: '/account-deletion',
    templateName: 'accountDeletion',
    title: 'Delete your account',
  },
];

const legalRoutes = legalPages.map(({ path, templateName, title }) => ({
  method: 'get',
  path,
  summary: `Get the page "${title}"`,
  access: 'public',
  contentType: 'text/html',
  handler: ({ config: { operatorName, operatorEmail } }) =>
    renderPage('legal', { templateName, title, operatorName, operatorEmail }),
}));

export const pageRoutes = [
  ...associationRoutes,
  ...landingRoutes,
  ...legalRoutes,
];
