import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  MAX_BACKUP_OBJECT_COUNT,
  MAX_CSV_BYTES,
  MAX_ROW_COUNT,
  MAX_ROW_NUMBER,
} from '../../src/imports/limits.js';
import { createUser } from '../support/api.js';
import { buildAlbumFile, uploadFile } from './support.js';

const user = await createUser();
const archive = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(1) }));

test.each([
  [
    'Latin-1 text',
    'not_utf8',
    Buffer.from('Artist,Album\nBjörk,Post\n', 'latin1'),
  ],
  ['UTF-16 text', 'not_utf8', Buffer.from('Artist,Album\n', 'utf16le')],
  ['a workbook', 'spreadsheet_file', archive],
  ['an empty file', 'empty_file', ''],
  ['a header without rows', 'empty_file', 'Artist,Album\n'],
  [
    'rows without a header',
    'missing_header',
    'Low,Trust,8\nCan,Future Days,9\n',
  ],
  [
    'rows without a header that contain a column name',
    'missing_header',
    'Low,Trust,Album,8\nCan,Future Days,Album,9\n',
  ],
  ['too many rows', 'too_many_rows', buildAlbumFile(MAX_ROW_COUNT + 1)],
  [
    'too many blank rows',
    'too_many_rows',
    ['Artist,Album', ',\n'.repeat(MAX_ROW_NUMBER), 'Low,Trust'],
  ],
  ['too many columns', 'too_many_columns', ['Artist,Album', 'a,'.repeat(101)]],
  ['too many bytes', 'payload_too_large', 'a'.repeat(MAX_CSV_BYTES + 1)],
  [
    'too many bytes before decoding them',
    'payload_too_large',
    Buffer.concat([
      Buffer.alloc(MAX_CSV_BYTES, 'a'),
      Buffer.from('ö', 'latin1'),
    ]),
  ],
  ['JSON of another product', 'unsupported_file', '[{"track":"Isobel"}]'],
  ['truncated JSON', 'invalid_backup', '{"format":"earmark","ver'],
  [
    'JSON of a later version',
    'unsupported_version',
    '{"format":"earmark","version":999}',
  ],
  [
    'too many JSON objects',
    'too_many_rows',
    `{"logs":[${'{},'.repeat(MAX_BACKUP_OBJECT_COUNT)}{}]}`,
  ],
])('refuses %s with the code %s', async (name, code, content) => {
  const response = await uploadFile(user, '/imports', content);

  expect(response.body.code).toBe(code);
});

test('distinguishes a zip archive from a workbook', async () => {
  const response = await user
    .post('/imports')
    .attach('file', archive, 'earmark.zip');

  expect(response.body.code).toBe('zip_file');
});

test('names the row of an unclosed quote', async () => {
  const response = await uploadFile(user, '/imports', [
    'Artist,Album',
    'Low,Trust',
    'Can,"Future Days',
  ]);

  expect(response.body).toMatchObject({ code: 'malformed_csv', rowNumber: 3 });
});

test.each([
  '{',
  '{"ratingScale":7}',
  '{"visiblity":"private"}',
  '{"mapping":["title","title"]}',
  '{"mapping":["venue","title"]}',
])('refuses the options %s', async options => {
  const response = await uploadFile(user, '/imports', buildAlbumFile(1)).field(
    'options',
    options,
  );

  expect(response.body.code).toBe('validation_failed');
});

test('refuses an option that is sent as a field of its own', async () => {
  const response = await uploadFile(user, '/imports', buildAlbumFile(1)).field(
    'visibility',
    'private',
  );

  expect(response.body.code).toBe('validation_failed');
});
