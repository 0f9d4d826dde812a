import { randomUUID } from 'node:crypto';
import { mapValues } from 'lodash-es';
import { MIN_ID } from '../../../src/http/pagination.js';
import { createUser } from '../../support/api.js';
import { createPhoto, uploadAvatar } from '../../support/avatars.js';
import {
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createItem,
  createList,
  createLog,
  createVenue,
  followUser,
} from '../../support/factories.js';
import { getBody } from '../../support/reads.js';
import { requestCode } from '../../support/signIn.js';
import { buildExportInputs, buildImportInputs, createImport } from './files.js';

const DATE = '2024-06-14';
/** The server clamps it to the current time, so that an update wins. */
const TIMESTAMP = '2999-01-01T12:00:00.000Z';
const TIME_CURSOR = `${TIMESTAMP}_${MIN_ID}`;
const PASSWORD = 'a long and unusual phrase';
const PHONE_HASH = 'ab'.repeat(32);

/** The value of a field in every route whose builder does not set it. */
const DEFAULT_VALUES = {
  artistName: 'Joni Mitchell',
  attendedOn: DATE,
  city: 'Leeds',
  cursor: TIME_CURSOR,
  details: 'Advertising',
  displayName: 'Robin',
  eventName: 'Green Man',
  experienceRating: 8,
  hashes: [PHONE_HASH],
  headlinerText: 'Big Thief',
  kind: 'album',
  listenedOn: DATE,
  name: 'Brudenell',
  note: 'Side two',
  notes: 'Front row',
  password: PASSWORD,
  performers: ['Tucker Zimmerman'],
  platform: 'ios',
  position: 1,
  q: 'robin',
  rating: 8,
  reason: 'spam',
  review: 'Timeless',
  text: 'Agreed',
  title: 'Blue',
  token: 'installation-0123456789',
  type: 'concert',
  updatedAt: TIMESTAMP,
  utcOffsetMinutes: 60,
  venueRating: 7,
  visibility: 'public',
  year: 1971,
};

async function createFollower(user) {
  const follower = await createUser();
  await followUser(follower, user);
  return follower;
}

async function createListWithEntry(user) {
  const list = await createList(user);
  const entry = await createEntry(user, list);
  return { id: list.id, slug: list.shareSlug, entryId: entry.id };
}

async function createAvatar(user) {
  const { body } = await uploadAvatar(user, await createPhoto());
  return { id: body.avatarUrl.split('/').at(-1) };
}

async function createLogComment(user) {
  return createComment(user, `/logs/${(await createLog(user)).id}`);
}

/** The first pattern that matches a path selects the row that supplies its parameters. */
const ROW_FACTORIES = [
  [/^\/avatars\/:/, createAvatar],
  [/^\/bookmarks\/:/, createBookmark],
  [/^\/catalog\/:/, createItem],
  [/^\/comments\/:/, createLogComment],
  [/^\/imports\/:/, createImport],
  [/^\/venues\/:/, createVenue],
  [/^\/(concerts|s\/concert)\//, createConcert],
  [/^\/(lists|s\/list)\//, createListWithEntry],
  [/^\/(logs|s\/log)\//, createLog],
  [/^\/(users|s\/user)\/:/, createFollower],
];

/** Each function returns the row whose id is the value of the field. */
const REFERENCE_FACTORIES = {
  id: () => ({ id: randomUUID() }),
  fromUserId: createFollower,
  itemId: createItem,
  targetId: createFollower,
  userId: createFollower,
  venueId: createVenue,
};

const buildOffsetCursor = () => ({ cursor: '0' });

async function buildHeadliner({ user, random }) {
  const { id } = await createItem(user, { kind: 'artist' });
  return random.pickElement([{}, { headlinerItemId: id, headlinerText: null }]);
}

/** Each function returns the values that its route needs in place of the defaults. */
const VALUE_BUILDERS = {
  'patch /me': ({ user }) => ({
    handle: user.handle,
    discoverableByPhone: true,
    phoneHash: PHONE_HASH,
  }),
  'post /auth/code/request': ({ user: { email } }) => ({ email }),
  'post /auth/code/verify': async ({ user: { email } }) => ({
    email,
    code: await requestCode(email),
  }),
  'post /auth/login': async ({ user }) => {
    const code = await requestCode(user.email);
    await user.put('/me/password', { password: PASSWORD, code }).expect(200);
    return { email: user.email };
  },
  'put /me/password': async ({ user }) => ({
    code: await requestCode(user.email),
  }),
  'put /me/avatar': async ({ random }) => {
    const format = random.pickElement(['jpeg', 'png', 'webp']);
    return { file: { name: 'photo', content: await createPhoto(format) } };
  },
  'get /catalog/search': buildOffsetCursor,
  'put /catalog/:id': ({ row }) => ({ title: `Corrected ${row.title}` }),
  'get /sync': async ({ user }) => {
    await createLog(user);
    return { cursor: (await getBody(user, '/sync')).nextCursor };
  },
  'get /venues': buildOffsetCursor,
  'get /compare/:userId/items': () => ({ cursor: `20_${MIN_ID}` }),
  'get /users/:id/diary': () => ({ cursor: `${DATE}_${TIME_CURSOR}` }),
  'get /exports/:format': buildExportInputs,
  'post /imports/preview': buildImportInputs,
  'post /imports': buildImportInputs,
  'post /concerts': buildHeadliner,
  'put /concerts/:id': buildHeadliner,
  'post /lists': async ({ user }) => ({
    entries: [
      { id: randomUUID(), refId: (await createItem(user)).id, note: 'First' },
    ],
  }),
  'post /lists/:id/entries': async ({ user }) => ({
    refId: (await createItem(user)).id,
  }),
  'put /lists/:id/order': ({ row }) => ({ entryIds: [row.entryId] }),
  'post /notifications/read': () => ({ newestId: MIN_ID }),
  'post /reports': () => ({ targetType: 'user' }),
};

/** Returns a property for every field of `schema`, so that a field without a value is mutated too. */
async function buildFields(schema, user, values) {
  const fields = mapValues(schema?.shape, (_, name) => values[name]);
  for (const [name, createRow] of Object.entries(REFERENCE_FACTORIES)) {
    if (name in fields) {
      fields[name] ??= (await createRow(user)).id;
    }
  }
  return fields;
}

/** Creates the rows that `route` needs and returns inputs with which it succeeds for `user`. */
export async function buildValidInputs(route, user, random) {
  const [, createRow] =
    ROW_FACTORIES.find(([pattern]) => pattern.test(route.path)) ?? [];
  const row = await createRow?.(user);
  const buildValues = VALUE_BUILDERS[`${route.method} ${route.path}`];
  const values = {
    ...DEFAULT_VALUES,
    ...(await buildValues?.({ user, row, random })),
  };
  return {
    params: await buildFields(route.params, user, row ?? values),
    query: await buildFields(route.query, user, values),
    body: route.body && (await buildFields(route.body, user, values)),
    file: values.file,
  };
}
