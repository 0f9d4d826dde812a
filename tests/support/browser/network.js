const API_PATTERN = '**/api/**';

/** Fails every API request. Unlike Playwright's offline mode, this lets the page reload. */
export async function disconnectApi(page) {
  await page.route(API_PATTERN, route => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function reconnectApi(page) {
  await page.unroute(API_PATTERN);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Leaves requests to `pathGlob`, such as "/feed*", without a response. */
export function suspendRequests(page, pathGlob) {
  return page.route(`**/api${pathGlob}`, () => {});
}

export function failRequests(
  page,
  pathGlob,
  { status = 500, code = 'internal_error' } = {},
) {
  return page.route(`**/api${pathGlob}`, route =>
    route.fulfill({ status, json: { status, code, errors: [] } }),
  );
}
