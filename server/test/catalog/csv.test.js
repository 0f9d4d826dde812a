import { chunk } from 'lodash-es';
import { expect, test } from 'vitest';
import { readCsvRows } from '../../src/lib/csv.js';

const CHUNK_SIZE = 1001;

async function readRows(content) {
  const byteChunks = chunk(Buffer.from(content), CHUNK_SIZE).map(bytes =>
    Buffer.from(bytes),
  );
  const rows = [];
  for await (const row of readCsvRows(byteChunks, ['title', 'artist_name'])) {
    rows.push(row);
  }
  return rows;
}

test.each([
  ['a BOM', '\ufeff"title",artist_name\nPost,Björk\n'],
  ['CRLF', 'title,artist_name\r\nPost,"Björk"\r\n'],
  ['CR', 'title,artist_name\rPost,Björk\r'],
  ['semicolons', 'sep=;\ntitle;artist_name\nPost;Björk'],
  ['tabs', 'title\tyear\tartist_name\nPost\t\tBjörk\n'],
  ['capitals and spaces', ' TITLE , Artist Name\nPost , "Björk" \n'],
  ['blank rows', 'title,artist_name\n\n,\nPost,Björk\n\n'],
  ['title rows', '"My albums\n\ntitle,artist_name\nPost,Björk\n'],
  ['a repeated header', 'title,artist_name\nPost,Björk\ntitle,artist_name\n'],
])('reads a file with %s', async (name, content) => {
  expect(await readRows(content)).toMatchObject([
    { values: { title: 'Post', artist_name: 'Björk' } },
  ]);
});

test('reads characters and rows that span chunks', async () => {
  const rows = await readRows(
    `title,artist_name\n${'Post,Björk\n'.repeat(12_000)}`,
  );

  expect(rows.filter(row => row.values.artist_name === 'Björk')).toHaveLength(
    12_000,
  );
});

test('numbers each row by its first line', async () => {
  const rows = await readRows(
    'Albums\r\ntitle,artist_name\r\n"A\r\nB",C\r\n\r\nD,E\r\n',
  );

  expect(rows.map(row => row.lineNumber)).toEqual([3, 6]);
});

test.each([
  [
    'Latin-1',
    Buffer.from('title,artist_name\nPost,Björk\n', 'latin1'),
    'not UTF-8',
  ],
  ['UTF-16', Buffer.from('title,artist_name\n', 'utf16le'), 'not UTF-8'],
  ['no content', '', 'the file is empty'],
  [
    'another header',
    'name,city\n',
    'no header with the columns title, artist_name',
  ],
  [
    'an unquoted comma',
    'title,artist_name\nI Am,Earth, Wind\n',
    'line 2 has 3 values for 2 columns',
  ],
])('refuses a file with %s', async (name, content, expectedMessage) => {
  await expect(readRows(content)).rejects.toThrow(expectedMessage);
});
