import { createDevice, saveLog } from '../../tests/support/createDevice';
import { buildAccount, buildItem } from '../../tests/support/fixtures';
import { createBookmark, selectBookmarks } from './bookmarks';
import { deleteLog } from './logs';

test('shows only the newer bookmark of an item after the log between two is deleted', async () => {
  const device = await createDevice({ token: 'token', user: buildAccount() });
  const item = buildItem();
  await device.dispatch(createBookmark({ item }));
  const log = await saveLog(device, { item });
  await device.dispatch(createBookmark({ item }));
  const [newerBookmark] = device.select(selectBookmarks);

  await device.dispatch(deleteLog(log));

  expect(device.select(selectBookmarks)).toEqual([newerBookmark]);
});
