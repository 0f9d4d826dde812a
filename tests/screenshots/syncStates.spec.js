import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi, failRequests } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  getControl,
  navigateTo,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { findItem } from '../support/testApi';

const SCREENS = [
  ['diary', 'Diary'],
  ['shows', 'Shows'],
  ['settings-unsynced', 'UnsyncedChanges'],
];

function rejectWrites(page) {
  return failRequests(page, '/{logs,concerts,lists}', {
    status: 422,
    code: 'validation_failed',
  });
}

async function submitEditor(page, buttonLabel) {
  await tapButton(page, buttonLabel);
  await getControl(page, 'button', buttonLabel).waitFor({ state: 'hidden' });
}

for (const [state, interceptRequests] of [
  ['pending', disconnectApi],
  ['failed', rejectWrites],
]) {
  test(`a ${state} log and show`, async ({ page }) => {
    const user = await openScreen(page, 'Feed');
    const item = await findItem(user, 'Rumours');
    const headliner = await findItem(user, 'Big Thief', 'artist');
    const [venue] = (await user.get('/venues?q=Paradiso')).body.items;
    await interceptRequests(page);
    await navigateTo(page, 'LogEditor', { item });
    await tapControl(page, 'radio', 'Rating 8 of 10');
    await submitEditor(page, 'Save log');
    await navigateTo(page, 'ConcertEditor', { headliner, venue });
    await tapControl(page, 'radio', 'The show 9 of 10');
    await tapControl(page, 'radio', 'The venue 6 of 10');
    await submitEditor(page, 'Save show');
    for (const [name, routeName] of SCREENS) {
      await navigateTo(page, routeName);
      await captureScreen(page, `${name}-${state}`);
    }
  });
}

test('a failed list', async ({ page }) => {
  await rejectWrites(page);
  await openScreen(page, 'Lists');
  await navigateTo(page, 'NewList');
  await fillField(page, 'Title', 'Night drives');
  await submitEditor(page, 'Create list');
  await tapButton(page, 'Back');
  await captureScreen(page, 'lists-failed');
});
