import { captureScreen } from '../support/browser/captureScreen';
import { openApp, test } from '../support/browser/test';
import { createUser } from '../support/testApi';

test('empty feed', async ({ page }) => {
  await openApp(page, await createUser());
  await captureScreen(page, 'feed-empty');
});
