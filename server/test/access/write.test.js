import { beforeAll, describe, expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { getBody } from '../support/reads.js';
import { createAccessFixture } from './fixture.js';

/** The error code of each route for someone other than the owner of the row. */
const OWNER_ONLY_ROUTES = {
  'post /logs': 'not_owner',
  'put /logs/:id': 'not_owner',
  'delete /logs/:id': 'not_owner',
  'post /concerts': 'not_owner',
  'put /concerts/:id': 'not_owner',
  'delete /concerts/:id': 'not_owner',
  'post /lists': 'not_owner',
  'put /lists/:id': 'not_owner',
  'delete /lists/:id': 'not_owner',
  'post /lists/:id/entries': 'not_owner',
  'put /lists/:id/entries/:entryId': 'not_owner',
  'delete /lists/:id/entries/:entryId': 'not_owner',
  'put /lists/:id/order': 'not_owner',
  'put /lists/:id/shares/:userId': 'not_owner',
  'post /bookmarks': 'not_owner',
  'delete /bookmarks/:id': 'not_owner',
  'post /catalog': 'not_owner',
  'put /catalog/:id': 'not_owner',
  'post /venues': 'not_owner',
  'delete /comments/:id': 'not_owner',
  'delete /imports/:id': 'not_found',
};

/** Routes that are open to everyone who may see the post. */
const VIEWER_ROUTES = [
  'post /reports',
  ...['logs', 'concerts', 'lists'].flatMap(collection => [
    `put /${collection}/:id/like`,
    `delete /${collection}/:id/like`,
    `post /${collection}/:id/comments`,
  ]),
];

/** Routes that take the id of another user or of their row, and write only the caller's rows. */
const CALLER_SCOPED_ROUTES = [
  'put /follow/:userId',
  'delete /follow/:userId',
  'put /blocks/:userId',
  'delete /blocks/:userId',
  'post /notifications/read',
];

/** Routes whose input cannot identify a row of another user. */
const ROUTES_WITHOUT_ROW_ID = [
  'post /auth/code/request',
  'post /auth/code/verify',
  'post /auth/login',
  'post /auth/logout',
  'patch /me',
  'delete /me',
  'put /me/avatar',
  'delete /me/avatar',
  'put /me/password',
  'post /contacts/match',
  'post /devices',
  'post /exports',
  'post /imports',
  'post /imports/preview',
];

/** Returns a body that is valid for every route, because each ignores the fields of the others. */
function buildBody({ ids, log, concert, newestId }, path) {
  return {
    ...log,
    ...concert,
    id: ids[path.slice(1)],
    updatedAt: undefined,
    kind: 'album',
    title: 'Changed',
    name: 'Changed',
    city: 'Changed',
    note: 'Changed',
    text: 'Changed',
    refId: log.itemId,
    entryIds: [],
    targetType: 'log',
    targetId: log.id,
    reason: 'spam',
    newestId,
  };
}

function callRoute(fixture, role, routeName) {
  const [method, path] = routeName.split(' ');
  const body = method === 'delete' ? undefined : buildBody(fixture, path);
  return fixture.viewers[role][method](fixture.resolvePath(path), body);
}

async function readOwnerState({ owner, paths }) {
  const { items } = await getBody(owner, '/sync');
  const otherPaths = [
    '/blocks',
    '/notifications',
    `/users/${owner.id}`,
    ...paths,
  ];
  return [
    items,
    await Promise.all(otherPaths.map(path => getBody(owner, path))),
  ];
}

const writeRoutes = routes
  .filter(route => route.method !== 'get')
  .map(route => ({ ...route, name: `${route.method} ${route.path}` }));

test('has a row for every write route', () => {
  const names = [
    ...Object.keys(OWNER_ONLY_ROUTES),
    ...VIEWER_ROUTES,
    ...CALLER_SCOPED_ROUTES,
    ...ROUTES_WITHOUT_ROW_ID,
  ];

  expect(names.sort()).toEqual(writeRoutes.map(route => route.name).sort());
});

describe('with public content', () => {
  let fixture;
  let initialState;
  beforeAll(async () => {
    fixture = await createAccessFixture('public');
    const { items } = await getBody(fixture.owner, '/notifications');
    fixture.newestId = items[0].id;
    initialState = await readOwnerState(fixture);
  });

  test.each(Object.entries(OWNER_ONLY_ROUTES))(
    '%s refuses a follower with %s',
    async (routeName, code) => {
      const response = await callRoute(fixture, 'follower', routeName);

      expect(response.body.code).toBe(code);
      expect(await readOwnerState(fixture)).toEqual(initialState);
    },
  );

  test.each(CALLER_SCOPED_ROUTES)(
    '%s by a blocked user changes nothing for the owner',
    async routeName => {
      await callRoute(fixture, 'blocked', routeName);

      expect(await readOwnerState(fixture)).toEqual(initialState);
    },
  );

  test.each(
    writeRoutes.filter(route => !route.path.match(/^\/auth\/(code|login)/)),
  )('$name refuses a signed-out visitor', async ({ name }) => {
    const response = await callRoute(fixture, 'visitor', name);

    expect(response.body.code).toBe('authentication_required');
  });
});

describe.each([
  ['private', 'follower', 'private_content'],
  ['followers', 'nonFollower', 'followers_only'],
  ['public', 'blocked', 'not_found'],
  ['public', 'blocker', 'not_found'],
])('with %s content and the role %s', (visibility, role, code) => {
  let fixture;
  beforeAll(async () => {
    fixture = await createAccessFixture(visibility);
  });

  test.each(VIEWER_ROUTES)(`%s answers ${code}`, async routeName => {
    const response = await callRoute(fixture, role, routeName);

    expect(response.body.code).toBe(code);
  });
});
