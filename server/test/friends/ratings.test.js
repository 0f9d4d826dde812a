import { beforeEach, describe, expect, test } from 'vitest';
import { importFile } from '../imports/support.js';
import { createUser } from '../support/api.js';
import {
  createConcert,
  createEntry,
  createFollowee,
  createItem,
  createList,
  createLog,
} from '../support/factories.js';
import { getBody, getItems } from '../support/reads.js';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

let viewer;
beforeEach(async () => {
  viewer = await createUser();
});

/** Creates an item, and for each array a followee who logs the item with those ratings. */
async function createRatedItem(...ratingsByFriend) {
  const { id: itemId } = await createItem(viewer);
  for (const ratings of ratingsByFriend) {
    const friend = await createFollowee(viewer);
    for (const rating of ratings) {
      await createLog(friend, { itemId, rating });
    }
  }
  return itemId;
}

describe("friends' average", () => {
  test('counts the latest rating of each friend once', async () => {
    const itemId = await createRatedItem([2, 2, 10, null], [6]);

    expect(await getBody(viewer, `/catalog/${itemId}`)).toMatchObject({
      friendsAverageRating: 8,
      friendsRatingCount: 2,
    });
    expect(await getItems(viewer, '/trending')).toMatchObject([
      { logCount: 5, averageRating: 8, ratingCount: 2 },
    ]);
  });

  test('excludes a private rating', async () => {
    const itemId = await createRatedItem([8]);
    await createLog(await createFollowee(viewer), {
      itemId,
      rating: 2,
      visibility: 'private',
    });

    expect(await getBody(viewer, `/catalog/${itemId}`)).toMatchObject({
      friendsAverageRating: 8,
      friendsRatingCount: 1,
    });
    expect(await getItems(viewer, '/trending')).toMatchObject([
      { logCount: 1, averageRating: 8 },
    ]);
  });

  test("of a venue uses each friend's latest visit", async () => {
    const friend = await createFollowee(viewer);
    const { venueId } = await createConcert(friend, { venueRating: 9 });
    await createConcert(friend, {
      venueId,
      venueRating: 1,
      attendedOn: '2020-01-01',
    });
    await createConcert(await createFollowee(viewer), {
      venueId,
      venueRating: 6,
    });

    expect(await getBody(viewer, `/venues/${venueId}`)).toMatchObject({
      friendsAverageRating: 7.5,
      friendsRatingCount: 2,
    });
  });
});

describe('trending', () => {
  test('ranks by log count, then by average', async () => {
    const unratedId = await createRatedItem([null]);
    const lowRatedId = await createRatedItem([5]);
    const highRatedId = await createRatedItem([9]);
    const repeatedId = await createRatedItem([1, 1]);

    const items = await getItems(viewer, '/trending');

    expect(items.map(({ item }) => item.id)).toEqual([
      repeatedId,
      highRatedId,
      lowRatedId,
      unratedId,
    ]);
  });

  test.each([
    [[[4], [4]], true],
    [[[4], [4], [5]], false],
    [[[1, 1]], false],
    [[[null], [null]], false],
  ])(
    'with the ratings %j sets isLowRated to %s',
    async (ratingsByFriend, isLowRated) => {
      await createRatedItem(...ratingsByFriend);

      expect(await getItems(viewer, '/trending')).toMatchObject([
        { isLowRated },
      ]);
    },
  );

  test("uses a friend's latest rating when they add an earlier listen", async () => {
    const friend = await createFollowee(viewer);
    const updatedAt = new Date(Date.now() - EIGHT_DAYS_MS);
    const { itemId } = await createLog(friend, { rating: 9, updatedAt });

    await createLog(friend, { itemId, rating: 3, listenedOn: '2010-01-01' });

    expect(await getItems(viewer, '/trending')).toMatchObject([
      { logCount: 1, averageRating: 9 },
    ]);
  });

  test('omits a log that was created 8 days ago', async () => {
    const updatedAt = new Date(Date.now() - EIGHT_DAYS_MS);
    await createLog(await createFollowee(viewer), { updatedAt });

    expect(await getItems(viewer, '/trending')).toEqual([]);
  });

  test('omits an imported log', async () => {
    await importFile(await createFollowee(viewer), [
      'Artist,Album',
      'Can,Tago Mago',
    ]);

    expect(await getItems(viewer, '/trending')).toEqual([]);
  });
});

test("gives a list the owner's latest visible rating of each item", async () => {
  const owner = await createUser();
  const list = await createList(owner);
  const { refId: itemId } = await createEntry(owner, list);
  await createLog(owner, { itemId, rating: 8 });
  await createLog(owner, { itemId, rating: 2, visibility: 'private' });

  const { ownerRatings } = await getBody(viewer, `/lists/${list.id}`);

  expect(ownerRatings).toEqual({ [itemId]: 8 });
});

describe('ratings without a review', () => {
  test('lists the latest rating of each friend once', async () => {
    const itemId = await createRatedItem([2, 10, null], [6]);

    expect(await getItems(viewer, `/catalog/${itemId}/reviews`)).toMatchObject([
      { rating: 6 },
      { rating: 10 },
    ]);
  });

  test('lists the visible rating that precedes a private one', async () => {
    const friend = await createFollowee(viewer);
    const { itemId } = await createLog(friend, {
      rating: 4,
      visibility: 'public',
    });
    await createLog(friend, { itemId, rating: 9, visibility: 'private' });

    expect(await getItems(viewer, `/catalog/${itemId}/reviews`)).toMatchObject([
      { rating: 4, user: { id: friend.id } },
    ]);
  });
});
