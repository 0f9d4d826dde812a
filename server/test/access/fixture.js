import { importFile } from '../imports/support.js';
import { createClient, createUser } from '../support/api.js';
import {
  blockUser,
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createFollowee,
  createList,
  createLog,
  followUser,
} from '../support/factories.js';
import { getIds } from '../support/reads.js';

/** The text of the owner's review, notes, list title and comments. */
export const OWNER_TEXT = 'Text by the owner';

async function createPosts(owner) {
  const posts = {
    log: await createLog(owner, {
      review: OWNER_TEXT,
      rating: 9,
      onRepeat: true,
    }),
    concert: await createConcert(owner, { notes: OWNER_TEXT }),
    list: await createList(owner, { title: OWNER_TEXT }),
  };
  const paths = Object.entries(posts).map(
    ([type, { id }]) => `/${type}s/${id}`,
  );
  for (const path of paths) {
    await createComment(owner, path, { text: OWNER_TEXT });
    await owner.put(`${path}/like`).expect(200);
  }
  return { ...posts, paths };
}

/** Creates a follower who received the list, rated the same item and follows the mutual friend. */
async function createViewer({ owner, mutualFriend, log, list }) {
  const viewer = await createUser();
  await followUser(viewer, owner);
  await followUser(viewer, mutualFriend);
  await owner.put(`/lists/${list.id}/shares/${viewer.id}`).expect(204);
  await createLog(viewer, { itemId: log.itemId, rating: 5 });
  return viewer;
}

async function createViewers(content) {
  const { owner } = content;
  const follower = await createViewer(content);
  const nonFollower = await createViewer(content);
  const blocked = await createViewer(content);
  const blocker = await createViewer(content);
  await nonFollower.delete(`/follow/${owner.id}`).expect(204);
  await blockUser(owner, blocked);
  await blockUser(blocker, owner);
  return {
    owner,
    follower,
    nonFollower,
    blocked,
    blocker,
    visitor: createClient(),
  };
}

/** Returns the values of path parameters, by name or, for `:id`, by the preceding segment. */
async function createPathValues({ owner, log, concert, list }) {
  await importFile(
    owner,
    ['Artist,Album,Rating,Date', 'Can,Ege Bamyasi,8,2024-05-06'],
    { visibility: 'private' },
  );
  const [importId] = await getIds(owner, '/imports');
  return {
    ':entryId': (await createEntry(owner, list, { refId: log.itemId })).id,
    ':format': 'json',
    ':slug': list.shareSlug,
    ':userId': owner.id,
    avatars: owner.id,
    bookmarks: (await createBookmark(owner)).id,
    catalog: log.itemId,
    comments: (await createComment(owner, `/logs/${log.id}`)).id,
    concert: concert.id,
    concerts: concert.id,
    imports: importId,
    lists: list.id,
    log: log.id,
    logs: log.id,
    user: owner.id,
    users: owner.id,
    venues: concert.venueId,
  };
}

/** Creates an owner with one row of each kind at `visibility`, and a viewer in each role. */
export async function createAccessFixture(visibility) {
  const owner = await createUser();
  const mutualFriend = await createFollowee(owner);
  await followUser(mutualFriend, owner);
  const content = { owner, mutualFriend, ...(await createPosts(owner)) };
  const ids = await createPathValues(content);
  const viewers = await createViewers(content);
  for (const path of content.paths) {
    await owner.put(path, { visibility }).expect(200);
  }

  /** Replaces the parameters of a route's path with the ids of the owner's rows. */
  function resolvePath(path) {
    const segments = path.split('/');
    const resolveSegment = (segment, index) =>
      ids[segment === ':id' ? segments[index - 1] : segment];
    return segments
      .map((segment, index) =>
        segment.startsWith(':') ? resolveSegment(segment, index) : segment,
      )
      .join('/');
  }

  return { ...content, ids, viewers, resolvePath };
}
