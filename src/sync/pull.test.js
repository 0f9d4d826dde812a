import { createFakeApiDevice } from '../../tests/support/createDevice';
import {
  buildResponse,
  buildSyncPage,
} from '../../tests/support/createFakeApi';
import { buildAccount, buildLog } from '../../tests/support/fixtures';
import { selectHasPulled } from './selectors';

test('ends the first pull when its last page is empty', async () => {
  const fullPage = { ...buildSyncPage({ logs: [buildLog()] }), hasMore: true };
  const device = await createFakeApiDevice({
    account: buildAccount(),
    handlers: {
      'GET /sync': ({ params }) =>
        buildResponse(params.cursor ? buildSyncPage({}) : fullPage),
    },
  });

  await device.syncOnce();

  expect(device.select(selectHasPulled)).toBe(true);
});
