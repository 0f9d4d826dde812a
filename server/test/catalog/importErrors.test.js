import { gzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { buildMaster } from './discogsXml.js';
import {
  clearCatalog,
  CSV_HEADER,
  importFixture,
  listTitles,
} from './support.js';

const XML = `<masters>${buildMaster()}${buildMaster({ id: 11, title: 'Hejira' })}</masters>`;
const CSV = `${CSV_HEADER}\nalbum,Blue,Joni Mitchell\n`;

beforeEach(clearCatalog);

test.each([
  ['truncated.xml', XML.slice(0, -30), 'the file is truncated'],
  [
    'truncated.xml.gz',
    gzipSync(XML, { level: 0 }).subarray(0, -40),
    'the file is truncated',
  ],
  ['malformed.xml', XML.replace('Hejira', '<'), 'invalid XML at line 8'],
  [
    'truncated.csv',
    `${CSV}album,Hej`,
    'line 3 has 2 values for 7 columns and no line break',
  ],
  [
    'quote.csv',
    `${CSV}album,"Hej\nira`,
    'line 3 has an unclosed or misplaced quote',
  ],
])(
  'stops in %s after the complete records',
  async (fileName, content, expectedCause) => {
    await expect(importFixture(fileName, content)).rejects.toThrow(
      `${fileName}: ${expectedCause}`,
    );

    expect(await listTitles('album')).toEqual(['Blue']);
  },
);

test.each([
  [
    'labels.xml',
    '<labels/>',
    'the root element must be <masters> or <releases>, received <labels>',
  ],
  ['plain.xml.gz', XML, 'the file is not valid gzip data'],
  ['catalog.xlsx', CSV, 'the extension must be'],
])('refuses %s', async (fileName, content, expectedCause) => {
  await expect(importFixture(fileName, content)).rejects.toThrow(
    `${fileName}: ${expectedCause}`,
  );
});
