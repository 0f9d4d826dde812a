import { strFromU8, unzipSync } from 'fflate';
import { cloneDeepWith, mapValues } from 'lodash-es';
import { createUser, server } from '../support/api.js';
import {
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createImportedConcert,
  createItem,
  createList,
  createLog,
} from '../support/factories.js';
import { pullRows } from '../support/reads.js';

/** Requests `url` from the test server without a token, as a browser does. */
export function fetchLink(url) {
  const { pathname, search } = new URL(url);
  return fetch(server.url + pathname + search);
}

export async function createLinks(user) {
  const response = await user.post('/exports').expect(201);
  return response.body;
}

export async function downloadJson(user) {
  const response = await fetchLink((await createLinks(user)).jsonUrl);
  return response.text();
}

/** Returns the text of each CSV file by its name. */
export async function downloadCsvFiles(user) {
  const response = await fetchLink((await createLinks(user)).csvUrl);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return mapValues(files, bytes => strFromU8(bytes));
}

/** Returns the user's rows with null in place of the values of `maskedFields`, at any depth. */
export async function pullMaskedRows(user, maskedFields) {
  return cloneDeepWith(await pullRows(user), (value, field) =>
    maskedFields.includes(field) ? null : undefined,
  );
}

/** Creates an account with every kind of row, each visibility and text that CSV must escape. */
export async function createFullAccount() {
  const user = await createUser();
  const album = await createItem(user, {
    title: '+',
    artistName: 'Ed Sheeran',
    year: 2011,
  });
  const artist = await createItem(user, { kind: 'artist', title: 'Sigur Rós' });
  const review = '=1+1, "quoted";\n👩‍🎤 ヒカル';
  await createLog(user, {
    itemId: album.id,
    rating: 3,
    review,
    visibility: 'private',
  });
  await createLog(user, {
    itemId: album.id,
    rating: 3,
    onRepeat: true,
    visibility: 'followers',
  });
  await createLog(user, { itemId: artist.id, visibility: 'public' });

  const concert = await createConcert(user, {
    headlinerItemId: artist.id,
    headlinerText: null,
    performers: ['Earth, Wind & Fire', 'Body / Head'],
    notes: '@row 3',
    visibility: 'followers',
  });
  await createImportedConcert(user, {
    venueId: concert.venueId,
    type: 'festival',
    eventName: 'Late Night',
    headlinerText: null,
    performers: ['Low'],
    visibility: 'private',
  });

  const albumList = await createList(user, { visibility: 'private' });
  await createEntry(user, albumList);
  await createEntry(user, albumList, {
    refId: album.id,
    position: 1,
    note: '-ish',
  });
  await createEntry(user, await createList(user, { kind: 'concert' }), {
    refId: concert.id,
  });
  await createEntry(user, await createList(user, { kind: 'venue' }));
  await createList(user, { visibility: 'followers' });
  const friend = await createUser();
  await createBookmark(user, { fromUserId: friend.id });
  await createComment(user, `/concerts/${concert.id}`, { text: '=encore' });
  return user;
}
