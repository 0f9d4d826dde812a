import { captureScreen } from '../support/browser/captureScreen';
import { openApp, tapButton, tapControl, test } from '../support/browser/test';
import { signInUser } from '../support/testApi';

test('settings', async ({ page }) => {
  await openApp(page, await signInUser('noor@example.com'));
  await tapControl(page, 'tab', 'Profile');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapControl(page, 'tab', 'Rose');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-rose');
});
