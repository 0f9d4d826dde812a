import { getToday } from '../../../src/lib/dates';
import { createFakeApi } from '../createFakeApi';
import { buildHistory } from '../historyFixtures';
import { createUser } from '../testApi';
import { openApp, tapControl } from './test';

export async function openProfile(page) {
  await openApp(page, await createUser());
  await tapControl(page, 'tab', 'Profile');
}

/** Opens the Profile of a new user for whom GET /sync returns `logCount` generated logs. */
export async function openHistory(page, logCount) {
  const sendRequest = createFakeApi({
    rows: buildHistory(logCount, getToday()),
  });
  const { data } = await sendRequest({ method: 'get', url: '/sync' });
  await page.route('**/api/sync*', route => route.fulfill({ json: data }));
  await openProfile(page);
}
