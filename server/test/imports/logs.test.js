import { map, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createUser, disableLogging, server } from '../support/api.js';
import { createItem } from '../support/factories.js';
import { pullRows } from '../support/reads.js';
import {
  buildAlbumFile,
  importFile,
  importIntoNewAccount,
  previewFile,
  summarizeNotices,
  uploadFile,
} from './support.js';

test.each([
  [5, [1, 2.5, 3], [2, 5, 6]],
  [100, [4, 65], [1, 7]],
])(
  'converts ratings out of %i from %j to %j',
  async (ratingScale, values, expectedRatings) => {
    const lines = values.map(value => `Can,Album ${value},${value}`);

    const { logs } = await importIntoNewAccount(
      ['Artist,Album,Rating', ...lines],
      { ratingScale },
    );

    expect(map(logs, 'rating')).toEqual(expectedRatings);
  },
);

test('adds only the 5 new rows of a file that repeats 100', async () => {
  const { user } = await importIntoNewAccount(buildAlbumFile(100));

  const { counts } = await importFile(user, buildAlbumFile(105));

  expect(counts).toMatchObject({ logs: 5, existing: 100 });
  expect((await pullRows(user)).logs).toHaveLength(105);
});

test('adds the rows of two concurrent uploads once', async () => {
  const user = await createUser();
  const content = buildAlbumFile(600);

  await Promise.all([importFile(user, content), importFile(user, content)]);

  expect((await pullRows(user)).logs).toHaveLength(600);
});

test('imports two equal rows as two listens, with a notice', async () => {
  const { logs, notices } = await importIntoNewAccount([
    'Artist,Album',
    'Low,Trust',
    'Low,Trust',
  ]);

  expect(logs).toHaveLength(2);
  expect(summarizeNotices(notices)).toEqual([[3, 'repeated_row']]);
});

test.each([
  ['equal rows', ['Low,Trust,', 'Low,Trust,']],
  ['albums without an artist', [',Demos,', ',Demos,']],
  [
    'an ambiguous album',
    ['Weezer,Weezer,1994', 'Weezer,Weezer,2001', 'Weezer,Weezer,'],
  ],
])('adds nothing when a file with %s is repeated', async (name, lines) => {
  const content = ['Artist,Album,Year', ...lines];
  const { user } = await importIntoNewAccount(content);

  const { counts } = await importFile(user, content);

  expect(counts).toMatchObject({
    logs: 0,
    newItems: 0,
    existing: lines.length,
  });
});

test('adds nothing when a file is repeated after its album became ambiguous', async () => {
  const user = await createUser();
  const album = { title: 'Seal', artistName: 'Seal' };
  await createItem(user, { ...album, year: 1991 });
  await importFile(user, ['Artist,Album', 'Seal,Seal']);
  await createItem(user, { ...album, year: 1994 });

  const { counts } = await importFile(user, ['Artist,Album', 'Seal,Seal']);

  expect(counts.logs).toBe(0);
});

test('keeps albums of one title and different years apart', async () => {
  const lines = [1977, 1978, 1980].map(
    year => `Peter Gabriel,Peter Gabriel,${year}`,
  );

  const { logs } = await importIntoNewAccount(['Artist,Album,Year', ...lines]);

  expect(uniq(map(logs, 'itemId'))).toHaveLength(3);
});

test.each([
  [undefined, 'followers'],
  ['private', 'private'],
  ['public', 'public'],
])(
  'stores the visibility option %s as %s',
  async (visibility, expectedVisibility) => {
    const user = await createUser({ defaultVisibility: 'followers' });

    await importFile(user, buildAlbumFile(1), { visibility });

    expect((await pullRows(user)).logs).toMatchObject([
      { visibility: expectedVisibility, isImported: true },
    ]);
  },
);

test('stores nothing when the last statement fails', async () => {
  const user = await createUser();
  const content = ['Artist,Album', 'Low,Double Negative'];
  await server.db.execute(
    sql`ALTER TABLE imports ADD CONSTRAINT failure CHECK (false) NOT VALID`,
  );
  disableLogging();

  await uploadFile(user, '/imports', content).expect(500);

  await server.db.execute(sql`ALTER TABLE imports DROP CONSTRAINT failure`);
  expect((await previewFile(user, content)).counts).toMatchObject({
    logs: 1,
    newItems: 1,
  });
});
