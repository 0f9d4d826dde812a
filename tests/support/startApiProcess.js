const { fork } = require('node:child_process');
const { once } = require('node:events');

/**
 * Starts the real API on a new, seeded database and sets TEST_API_URL and
 * TEST_CONTROL_URL for the test workers. Resolves with a function that stops it.
 */
async function startApiProcess() {
  const child = fork(
    require.resolve('../../server/test/support/serveTestApi.js'),
    { execArgv: [] },
  );
  const exitPromise = once(child, 'exit');
  const [urls] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!child.connected) {
    throw new Error(`test API exited with code ${child.exitCode}`);
  }
  process.env.TEST_API_URL = urls.apiUrl;
  process.env.TEST_CONTROL_URL = urls.controlUrl;

  return async function stopApiProcess() {
    child.disconnect();
    await exitPromise;
  };
}

module.exports = { startApiProcess };
