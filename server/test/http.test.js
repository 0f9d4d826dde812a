import { expect, test, vi } from 'vitest';
import { createClient, disableLogging, server } from './support/api.js';

test('reports its health', async () => {
  const response = await createClient().get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

test('answers 503 when the database refuses the connection', async () => {
  disableLogging();
  const error = Object.assign(new Error(), { code: 'ECONNREFUSED' });
  vi.spyOn(server.pool, 'query').mockRejectedValue(error);

  const response = await createClient().get('/health');

  expect(response.body).toMatchObject({
    status: 503,
    code: 'database_unavailable',
  });
});

test('answers an unknown route with problem details', async () => {
  const response = await createClient().get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body.code).toBe('not_found');
});

test('refuses malformed JSON without quoting it', async () => {
  const response = await createClient()
    .post('/auth/login')
    .type('json')
    .send('{"password": secret');

  expect(response.body.code).toBe('malformed_request');
  expect(response.text).not.toContain('secret');
});

test('names the limit of an oversize body', async () => {
  const response = await createClient().post('/auth/login', {
    email: 'a'.repeat(300_000),
  });

  expect(response.body).toMatchObject({
    status: 413,
    detail: 'request body must be at most 262144 bytes',
  });
});
