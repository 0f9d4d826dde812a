import { getToday } from '../../../src/lib/dates';
import { buildHistory } from '../historyFixtures';
import { createUser } from '../testApi';
import { openApp, tapControl } from './test';

async function openProfile(page, user) {
  await openApp(page, user);
  await tapControl(page, 'tab', 'Profile');
}

/** Opens the Profile of a new user for whom GET /sync returns `logCount` generated logs. */
export async function openHistory(page, logCount) {
  const user = await createUser();
  const { body: emptyPage } = await user.get('/sync');
  const items = Object.entries(buildHistory(logCount, getToday())).flatMap(
    ([entity, rows]) => rows.map(row => ({ entity, id: row.id, row })),
  );
  await page.route('**/api/sync*', route =>
    route.fulfill({ json: { ...emptyPage, items } }),
  );
  await openProfile(page, user);
}
