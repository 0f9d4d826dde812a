import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './createApp.js';

/** Starts listening. `stopServer` waits for the requests in progress and then closes the pool. */
export async function startServer(dependencies) {
  const { config, pool } = dependencies;
  const server = createServer(createApp(dependencies));
  await once(server.listen(config.port, config.host), 'listening');

  async function stopServer() {
    await once(server.close(), 'close');
    await pool.end();
  }

  return { url: `http://${config.host}:${server.address().port}`, stopServer };
}

export function waitForTerminationSignal() {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
