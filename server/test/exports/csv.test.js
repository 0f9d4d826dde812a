import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { importFile, previewFile } from '../imports/support.js';
import { createUser } from '../support/api.js';
import {
  createFullAccount,
  downloadCsvFiles,
  pullMaskedRows,
} from './support.js';

const FIELDS_NOT_IN_CSV = [
  'id',
  'userId',
  'listId',
  'refId',
  'shareSlug',
  'fromUserId',
  'fromUser',
  'isImported',
  'createdAt',
  'updatedAt',
];
const IMPORTABLE_FILE_NAMES = [
  'logs.csv',
  'concerts.csv',
  'lists.csv',
  'listen-later.csv',
];

const owner = await createFullAccount();
const files = await downloadCsvFiles(owner);

test('keeps a review that starts with = as text', () => {
  const [log] = parse(files['logs.csv'], { bom: true, columns: true });

  expect(log.Review).toBe(`'=1+1, "quoted";\n👩‍🎤 ヒカル`);
});

test("includes the user's comments", () => {
  const comments = parse(files['comments.csv'], { bom: true, columns: true });

  expect(comments).toMatchObject([
    { 'Post Type': 'concert', Text: "'=encore" },
  ]);
});

test('imports its CSV files into a new account', async () => {
  const user = await createUser();

  for (const fileName of IMPORTABLE_FILE_NAMES) {
    await importFile(user, files[fileName]);
  }

  expect(await pullMaskedRows(user, FIELDS_NOT_IN_CSV)).toEqual(
    await pullMaskedRows(owner, FIELDS_NOT_IN_CSV),
  );
});

test.each(IMPORTABLE_FILE_NAMES)(
  'finds nothing to add in %s for its owner',
  async fileName => {
    const { sampleRows, counts } = await previewFile(owner, files[fileName]);

    expect(sampleRows).toEqual([]);
    expect(counts.existing).toBeGreaterThan(0);
  },
);

test('lists the entry of a concert that the account lacks', async () => {
  const { notices } = await previewFile(await createUser(), files['lists.csv']);

  expect(notices).toMatchObject([
    { rowNumber: 4, reason: 'unknown_concert', isSkipped: true },
  ]);
});
