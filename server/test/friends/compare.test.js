import { map, times, uniq } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createLog } from '../support/factories.js';
import { getBody, getItems } from '../support/reads.js';

let viewer;
let otherUser;
beforeEach(async () => {
  viewer = await createUser();
  otherUser = await createUser();
});

/** For each difference, creates an item that the viewer rates 10 and the other user that much lower. */
async function compareWithDifferences(differences) {
  for (const difference of differences) {
    const { itemId } = await createLog(viewer, { rating: 10 });
    await createLog(otherUser, { itemId, rating: 10 - difference });
  }
  return getBody(viewer, `/compare/${otherUser.id}`);
}

test.each([
  [83, [0, 1, 2, 3]],
  [58, times(40, index => (index < 17 ? 9 : 0))],
  [0, [9, 9, 9]],
  [null, [0, 0]],
  [null, []],
])('computes the taste match %s', async (tasteMatch, differences) => {
  expect(await compareWithDifferences(differences)).toMatchObject({
    tasteMatch,
    commonCount: differences.length,
  });
});

test('lists the five largest disagreements', async () => {
  const { disagreements } = await compareWithDifferences([1, 6, 2, 5, 3, 4]);

  expect(map(disagreements, 'otherRating')).toEqual([4, 5, 6, 7, 8]);
});

test('lists the items that both rated 9 or 10', async () => {
  const { commonFavorites } = await compareWithDifferences([2, 1, 0]);

  expect(map(commonFavorites, 'otherRating')).toEqual([10, 9]);
});

test('recommends the items rated 9 or 10 that the viewer has not logged', async () => {
  const { item } = await createLog(otherUser, { rating: 9 });
  await createLog(otherUser, { rating: 8 });
  const { itemId } = await createLog(otherUser, { rating: 10 });
  await createLog(viewer, { itemId });

  const { recommendations } = await getBody(viewer, `/compare/${otherUser.id}`);

  expect(recommendations).toEqual([{ item, otherRating: 9 }]);
});

test('continues the common items from the embedded page', async () => {
  const { commonItems } = await compareWithDifferences(
    times(25, index => index % 2),
  );

  const remainingPairs = await getItems(
    viewer,
    `/compare/${otherUser.id}/items`,
    { cursor: commonItems.nextCursor },
  );

  expect(remainingPairs).toHaveLength(5);
  expect(
    uniq(map([...commonItems.items, ...remainingPairs], 'item.id')),
  ).toHaveLength(25);
});
