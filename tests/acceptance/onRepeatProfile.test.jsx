import { waitFor } from '@testing-library/react-native';
import { launchApp, navigateTo, pressButton } from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

let user;
let viewer;

function waitForOnRepeatCount(expectedCount) {
  return waitFor(async () => {
    const response = await viewer.get(`/users/${user.id}/on-repeat`);
    expect(response.body.items).toHaveLength(expectedCount);
  });
}

describe('taking an item off repeat when its latest log is private', () => {
  beforeEach(async () => {
    [user, viewer] = await Promise.all([createUser(), createUser()]);
    await createLog(user, 'Blue', { onRepeat: true, listenedOn: '2026-06-01' });
    await createLog(user, 'Blue', { onRepeat: true, visibility: 'private' });
    await launchApp({ session: user.session });
    await navigateTo('OnRepeat');
    await pressButton('Take Blue off repeat');
  });

  test('removes it from the profile that others see', () =>
    waitForOnRepeatCount(0));

  test('is reverted on that profile by Undo', async () => {
    await waitForOnRepeatCount(0);

    await pressButton('Undo');

    await waitForOnRepeatCount(1);
  });
});
