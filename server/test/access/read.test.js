import { beforeAll, describe, expect, test } from 'vitest';
import { visibilitySchema } from '../../src/http/schemas.js';
import { routes } from '../../src/routes.js';
import { createAccessFixture, OWNER_TEXT } from './fixture.js';
import { policies, getOutcome } from './readPolicies.js';

const hasOwnerText = ({ text }) => text.includes(OWNER_TEXT);
const hasOwnerId = ({ text }, { owner }) => text.includes(owner.id);
const hasItems = ({ body }) => body.items.length > 0;
const hasFriendsRating = ({ body }) =>
  body.friendsRatingCount > 0 || body.friendsAverageRating !== null;
const hasProfileContent = ({ body, text }) =>
  body.logCount + body.concertCount + body.listCount + body.onRepeat.length >
    0 || hasOwnerText({ text });

/** `[policy, isShown]` for each GET route. `isShown` defaults to `hasOwnerText`. */
const POLICY_BY_PATH = {
  '/.well-known/apple-app-site-association': [policies.missing],
  '/.well-known/assetlinks.json': [policies.missing],
  '/account-deletion': [policies.noUserContent],
  '/avatars/:id': [policies.missing],
  '/blocks': [policies.blockerOnly, hasOwnerId],
  '/catalog/:id': [policies.friends, hasFriendsRating],
  '/catalog/:id/reviews': [policies.friends],
  '/catalog/search': [policies.noUserContent, hasOwnerId],
  '/compare/:userId': [
    policies.profileContent,
    ({ body }) => body.commonCount > 0,
  ],
  '/compare/:userId/items': [policies.profileContent, hasItems],
  '/concerts': [policies.ownerOnly],
  '/concerts/:id': [policies.post],
  '/concerts/:id/comments': [policies.post],
  '/concerts/:id/likes': [policies.post, hasItems],
  '/exports/:format': [policies.signedLinkOnly],
  '/feed': [policies.friends],
  '/health': [policies.noUserContent],
  '/imports': [policies.ownerOnly, hasItems],
  '/lists': [policies.ownerOnly],
  '/lists/:id': [policies.post],
  '/lists/:id/comments': [policies.post],
  '/lists/:id/likes': [policies.post, hasItems],
  '/lists/:id/recipients': [policies.ownPost, ({ body }) => 'items' in body],
  '/lists/by-slug/:slug': [policies.post],
  '/logs': [policies.ownerOnly],
  '/logs/:id': [policies.post],
  '/logs/:id/comments': [policies.post],
  '/logs/:id/likes': [policies.post, hasItems],
  '/me': [policies.ownerOnly, hasOwnerId],
  '/notifications': [policies.recipients],
  '/notifications/new': [policies.recipients],
  '/privacy': [policies.noUserContent],
  '/s/concert/:id': [policies.publicOnly],
  '/s/list/:slug': [policies.publicOnly],
  '/s/log/:id': [policies.publicOnly],
  '/s/user/:id': [
    policies.publicOnly,
    ({ text }) => /Logs<\/dt><dd>[1-9]/.test(text),
  ],
  '/shared-lists': [policies.recipients],
  '/sync': [policies.ownerOnly],
  '/terms': [policies.noUserContent],
  '/trending': [policies.friends, hasItems],
  '/users': [policies.search, hasOwnerId],
  '/users/:id': [policies.profileContent, hasProfileContent],
  '/users/:id/concerts': [policies.profileContent],
  '/users/:id/diary': [policies.profileContent],
  '/users/:id/followers': [policies.profile, hasItems],
  '/users/:id/following': [policies.profile, hasItems],
  '/users/:id/lists': [policies.profileContent],
  '/users/:id/logs': [policies.profileContent],
  '/users/:id/on-repeat': [policies.profileContent, hasItems],
  '/users/suggestions': [
    policies.suggestions,
    ({ body }, { owner }) => body.items.some(user => user.id === owner.id),
  ],
  '/venues': [policies.noUserContent, hasOwnerId],
  '/venues/:id': [policies.friends, hasFriendsRating],
};

const readRoutes = routes.filter(route => route.method === 'get');

async function readOutcome(fixture, role, path) {
  const [, isShown = hasOwnerText] = POLICY_BY_PATH[path];
  const searchTextByPath = {
    '/catalog/search': fixture.log.item.title,
    '/users': fixture.owner.handle,
    '/venues': fixture.concert.venue.name,
  };
  const response = await fixture.viewers[role].get(fixture.resolvePath(path), {
    q: searchTextByPath[path],
  });
  return response.ok
    ? getOutcome(isShown(response, fixture))
    : response.body.code;
}

function getExpectedOutcome(route, access) {
  const [applyPolicy] = POLICY_BY_PATH[route.path];
  return access.role === 'visitor' && route.access !== 'public'
    ? 'authentication_required'
    : applyPolicy(access);
}

test('has a row for every read route', () => {
  const paths = readRoutes.map(route => route.path);

  expect(Object.keys(POLICY_BY_PATH).sort()).toEqual(paths.sort());
});

describe.each(visibilitySchema.options)('with %s content', visibility => {
  let fixture;
  beforeAll(async () => {
    fixture = await createAccessFixture(visibility);
  });

  test.each(readRoutes)(
    'GET $path applies its policy to each role',
    async route => {
      for (const role of Object.keys(fixture.viewers)) {
        const outcome = await readOutcome(fixture, role, route.path);

        expect({ role, outcome }).toEqual({
          role,
          outcome: getExpectedOutcome(route, { role, visibility }),
        });
      }
    },
  );
});
