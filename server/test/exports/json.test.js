import { map, set } from 'lodash-es';
import { expect, test } from 'vitest';
import {
  importFile,
  importIntoNewAccount,
  pullRows,
  uploadFile,
} from '../imports/support.js';
import { createFullAccount, downloadJson, pullMaskedRows } from './support.js';

const REGENERATED_FIELDS = [
  'id',
  'userId',
  'listId',
  'refId',
  'shareSlug',
  'isImported',
  'updatedAt',
];

const owner = await createFullAccount();
const backupText = await downloadJson(owner);

test('restores every row into a new account', async () => {
  const { user, notices } = await importIntoNewAccount(backupText);

  expect(await pullMaskedRows(user, REGENERATED_FIELDS)).toEqual(
    await pullMaskedRows(owner, REGENERATED_FIELDS),
  );
  expect(notices).toEqual([]);
});

test('changes nothing in the account that it came from', async () => {
  const expectedRows = await pullRows(owner);

  await importFile(owner, backupText);

  expect(await pullRows(owner)).toEqual(expectedRows);
});

test('applies the visibility option only where it is stricter', async () => {
  const { logs } = await importIntoNewAccount(backupText, {
    visibility: 'followers',
  });

  expect(map(logs, 'visibility')).toEqual([
    'private',
    'followers',
    'followers',
  ]);
});

test('undoes a restore', async () => {
  const { user, id } = await importIntoNewAccount(backupText);

  await user.delete(`/imports/${id}`).expect(200);

  expect(Object.values(await pullRows(user)).flat()).toEqual([]);
});

test.each([
  ['logs[1]', 'rating', 11],
  ['logs[0]', 'listenedOn', '2098-01-01'],
  ['concerts[0]', 'headliner', null],
  ['lists[0]', 'kind', 'song'],
])(
  'refuses a file whose %s has an invalid %s',
  async (rowPath, field, value) => {
    const backup = set(JSON.parse(backupText), `${rowPath}.${field}`, value);

    const response = await uploadFile(
      owner,
      '/imports',
      JSON.stringify(backup),
    );

    expect(response.body).toMatchObject({
      code: 'invalid_backup',
      detail: expect.stringContaining(rowPath),
    });
  },
);
