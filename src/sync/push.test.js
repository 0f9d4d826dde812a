import { createFakeApiDevice, saveLog } from '../../tests/support/createDevice';
import { buildProblemResponse } from '../../tests/support/createFakeApi';
import { selectSyncState } from './selectors';

test.each([
  ['no response', 'pending', () => Promise.reject(new Error('timeout'))],
  [
    'an HTML page with status 200',
    'pending',
    () => ({ status: 200, data: '<html>' }),
  ],
  [
    'an HTML page with status 401',
    'pending',
    () => ({ status: 401, data: '<html>' }),
  ],
  [
    '401',
    'pending',
    () => buildProblemResponse(401, 'authentication_required'),
  ],
  ['429', 'pending', () => buildProblemResponse(429, 'rate_limited')],
  ['503', 'pending', () => buildProblemResponse(503, 'database_unavailable')],
  ['422', 'failed', () => buildProblemResponse(422, 'validation_failed')],
  ['500', 'failed', () => buildProblemResponse(500, 'internal_error')],
])('after %s a log is %s', async (description, expectedState, handler) => {
  const device = await createFakeApiDevice({
    handlers: { 'POST /logs': handler },
  });
  const log = await saveLog(device);

  await device.syncOnce();

  expect(device.select(selectSyncState, log.id)).toBe(expectedState);
});
