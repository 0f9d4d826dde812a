import { captureScreen } from '../support/browser/captureScreen';
import { failRequests } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import { fillField, tapButton, test } from '../support/browser/test';

test('refused item', async ({ page }) => {
  await failRequests(page, '/catalog', {
    status: 422,
    code: 'validation_failed',
  });
  await openScreen(page, 'NewItem', {
    params: { kind: 'album', title: 'Kid' },
  });
  await tapButton(page, 'Add album');
  await fillField(page, 'Review', 'Worth keeping');
  await tapButton(page, 'Save log');
  await page.getByText(/^Edit this album/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-refused');
  await tapButton(page, 'Edit');
  await page.getByText('Is it one of these?').waitFor();
  await captureScreen(page, 'item-refused-edit');
});
