// Runs a seeded API as a child process of the app's tests, until the parent disconnects.
import { once } from 'node:events';
import express from 'express';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { upsertUser } from '../../src/account/queries.js';
import { createSession } from '../../src/auth/sessions.js';
import { createTestSession } from './createTestSession.js';
import { startTestServer } from './startTestServer.js';

/** Gives tests sessions and sign-in codes without using up the rate limits of the API. */
function createControlApp({ db, mailer }) {
  const app = express().use(express.json());
  app.post('/users', async (request, response) => {
    response.json(await createTestSession(db, request.body));
  });
  app.post('/sessions', async (request, response) => {
    const userId = await upsertUser(db, request.body.email);
    response.json(await createSession(db, { userId, isCodeSignIn: false }));
  });
  app.post('/latest-code', (request, response) => {
    response.json(mailer.getLatestCode(request.body.email));
  });
  return app;
}

const server = await startTestServer();
try {
  await seedDatabase(server.pool);
  const controlServer = createControlApp(server).listen(0, '127.0.0.1');
  await once(controlServer, 'listening');
  process.send({
    apiUrl: server.url,
    controlUrl: `http://127.0.0.1:${controlServer.address().port}`,
  });
  await once(process, 'disconnect');
  controlServer.close();
} finally {
  await server.stopServer();
}
