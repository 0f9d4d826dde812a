import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './createApp.js';

export async function startListener({ host, port }) {
  const server = createServer();
  await once(server.listen(port, host), 'listening');
  return { server, url: `http://${host}:${server.address().port}` };
}

/**
 * Returns a function that closes `server` after its requests in progress. `server.close`
 * alone keeps serving a busy keep-alive connection, and waits for one that sends no request.
 */
function createDrainFunction(server) {
  let activeRequestCount = 0;

  function closeUnusedConnections() {
    if (activeRequestCount === 0) {
      server.closeAllConnections();
    } else {
      server.closeIdleConnections();
    }
  }

  server.on('request', (request, response) => {
    activeRequestCount++;
    response.on('close', () => {
      activeRequestCount--;
      if (!server.listening) {
        closeUnusedConnections();
      }
    });
  });

  return async function drainServer() {
    server.close();
    closeUnusedConnections();
    await once(server, 'close');
  };
}

/** Serves the API on a listener. `stopServer` waits for the requests in progress and then closes the pool. */
export function serveApi({ server, url }, dependencies) {
  const drainServer = createDrainFunction(server);
  server.on('request', createApp(dependencies));

  async function stopServer() {
    await drainServer();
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
