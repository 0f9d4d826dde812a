import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  getVisibleText,
  tapButton,
  test,
} from '../support/browser/test';
import { createUser } from '../support/testApi';

test('correcting a manual item', async ({ page }) => {
  const user = await createUser();
  const { body: item } = await user.post('/catalog', {
    kind: 'album',
    title: 'Basment Demo',
    year: 2000,
  });
  await openScreen(page, 'ItemDetail', { user, params: { itemId: item.id } });
  await tapButton(page, 'More');
  await captureScreen(page, 'item-correction-menu');
  await tapButton(page, 'Edit details');
  await captureScreen(page, 'item-correction');
  await fillField(page, 'Title', 'Kid A');
  await fillField(page, 'Artist (optional)', 'Radiohead');
  await tapButton(page, 'Save album');
  await getVisibleText(page, /already on Earmark/).waitFor();
  await captureScreen(page, 'item-correction-duplicate');
  await disconnectApi(page);
  await tapButton(page, 'Save album');
  await captureScreen(page, 'item-correction-offline');
});
