import { captureScreen } from '../support/browser/captureScreen';
import { openListEditor } from '../support/browser/lists';
import { fillField, tapButton, test } from '../support/browser/test';
import { postNumberedList } from '../support/listApi';
import { createUser } from '../support/testApi';

test('adding an entry to a long list', async ({ page }) => {
  const user = await createUser();
  await postNumberedList(user, 499);
  await openListEditor(page, user);
  await tapButton(page, 'Add albums');
  await fillField(page, 'Search albums', 'Kid A');
  await tapButton(page, /^Kid A/);
  await tapButton(page, /^Done/);
  await captureScreen(page, 'list-editor-added');
});
