import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './createApp.js';

export async function startListener({ host, port }) {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  return { server, url: `http://${host}:${server.address().port}` };
}

/** Serves the API on a listener. `stopServer` waits for the requests in progress and then closes the pool. */
export function serveApi({ server, url }, dependencies) {
  server.on('request', createApp(dependencies));

  async function stopServer() {
    await once(server.close(), 'close');
    await dependencies.pool.end();
  }

  return { url, stopServer };
}

export async function startServer(dependencies) {
  return serveApi(await startListener(dependencies.config), dependencies);
}

export function waitForTerminationSignal() {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
