import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import {
  createAccount,
  sendBlockedWrite,
  startApi,
} from './support/deployment.js';

/** Sends SIGTERM to a new process while a write on a keep-alive connection is in progress. */
async function startDraining() {
  const api = await startApi();
  const account = await createAccount(api);
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const request = account.saveLog(api).agent(agent);
  const write = await sendBlockedWrite(account, request);
  await api.requestShutdown();
  return { api, agent, ...write };
}

test('completes a request in progress and then exits with code 0', async () => {
  const { api, response, releaseLock } = await startDraining();

  await releaseLock();

  expect((await response).status).toBe(201);
  expect(await api.exitCode).toBe(0);
});

test('refuses a new connection while it drains', async () => {
  const { api } = await startDraining();

  const request = supertest(api.url).get('/health');

  await expect(request).rejects.toThrow();
});

test('serves no further request on a keep-alive connection', async () => {
  const { api, agent, response, releaseLock } = await startDraining();
  await releaseLock();
  await response;

  const request = supertest(api.url).get('/health').agent(agent);

  await expect(request).rejects.toThrow();
});

test('exits although a connection has sent no request', async () => {
  const api = await startApi();
  const { hostname, port } = new URL(api.url);
  const socket = connect(port, hostname);
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  // Connections are accepted in order, so the process has now accepted `socket`.
  await supertest(api.url).get('/health').expect(200);

  await api.requestShutdown();

  expect(await api.exitCode).toBe(0);
});
