import { readFileSync } from 'node:fs';
import { createUser } from '../support/api.js';
import { pullRows } from '../support/reads.js';

export function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

/** `content` is a Buffer, a string or an array of lines. */
export function uploadFile(user, path, content, options) {
  const text = Array.isArray(content) ? `${content.join('\n')}\n` : content;
  const request = user
    .post(path)
    .attach('file', Buffer.from(text), 'history.csv');
  return options ? request.field('options', JSON.stringify(options)) : request;
}

export async function previewFile(user, content, options) {
  const response = await uploadFile(
    user,
    '/imports/preview',
    content,
    options,
  ).expect(200);
  return response.body;
}

export async function importFile(user, content, options) {
  const response = await uploadFile(user, '/imports', content, options).expect(
    201,
  );
  return response.body;
}

/** Imports `content` into a new account, and returns the result with the account's rows. */
export async function importIntoNewAccount(content, options) {
  const user = await createUser();
  const result = await importFile(user, content, options);
  return { user, ...result, ...(await pullRows(user)) };
}

/** Returns a CSV file of `rowCount` different albums. */
export function buildAlbumFile(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Can,Soundtrack ${index},8,2024-05-06`,
  );
  return ['Artist,Album,Rating,Date', ...rows];
}

export function summarizeNotices(notices) {
  return notices.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

export function summarizeLog({ item, rating, listenedOn, review }) {
  return [item.artistName, item.title, item.year, rating, listenedOn, review];
}
