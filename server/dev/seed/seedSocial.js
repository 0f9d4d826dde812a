import { find, keyBy } from 'lodash-es';
import { createBookmark } from '../../src/bookmarks/service.js';
import { createComment } from '../../src/comments/service.js';
import { followUser } from '../../src/follows/service.js';
import { likePost } from '../../src/likes/service.js';
import { shareList } from '../../src/lists/shares/service.js';
import { createStoredPushSender } from '../../src/notifications/storedPushSender.js';
import { findItemId } from './catalog.js';
import { createRandom } from './random.js';
import { readSeedFile } from './readSeedFile.js';
import {
  backdateActivities,
  backdateInteractions,
  findPosts,
  markOldNotificationsRead,
} from './socialQueries.js';
import { getPastTime } from './time.js';

const FIRST_FOLLOW_DAYS_AGO = 300;
const FOLLOW_AGE_DIVISOR = 4;
const LIKE_RATIO = 0.7;
const MAX_LIKE_DELAY_FRACTION = 0.3;
const COMMENT_DELAY_FRACTION = 0.25;

/** Calls `runAction(context)` as `user` and moves the rows that it creates to `timestamp`. */
async function runPastAction({ db, user, timestamp }, runAction) {
  const tasks = [];
  await runAction({
    db,
    user,
    pushSender: createStoredPushSender(db),
    runAfterCommit: task => tasks.push(task),
  });
  await Promise.all(tasks.map(task => task()));
  await backdateInteractions(db, timestamp);
}

/** Returns the time that is `fraction` of the interval from the post to now. */
function getTimeAfterPost({ postedAt }, fraction) {
  return new Date(postedAt.getTime() + (Date.now() - postedAt) * fraction);
}

function requirePost(posts, { owner, title }) {
  const post = find(posts, { owner, title });
  if (!post) {
    throw new Error(`seeded user ${owner} has no post titled "${title}"`);
  }
  return post;
}

async function seedFollows(db, { users, follows }) {
  for (const [handle, followeeHandles] of Object.entries(follows)) {
    for (const [index, followeeHandle] of followeeHandles.entries()) {
      const dayCount = FIRST_FOLLOW_DAYS_AGO / FOLLOW_AGE_DIVISOR ** index;
      const { timestamp } = getPastTime(dayCount);
      await runPastAction({ db, user: users[handle], timestamp }, context =>
        followUser(context, users[followeeHandle].id),
      );
    }
  }
}

async function seedLikes(db, { users, follows, posts }) {
  for (const [handle, followeeHandles] of Object.entries(follows)) {
    const random = createRandom(`${handle}:likes`);
    const likedPosts = posts
      .filter(post => post.isRecent && followeeHandles.includes(post.owner))
      .filter(() => random.getFraction() < LIKE_RATIO);
    for (const post of likedPosts) {
      const fraction = random.getFraction() * MAX_LIKE_DELAY_FRACTION;
      const timestamp = getTimeAfterPost(post, fraction);
      await runPastAction({ db, user: users[handle], timestamp }, context =>
        likePost(context, post),
      );
    }
  }
}

async function seedComments(db, { users, threads, posts }) {
  for (const thread of threads) {
    const post = requirePost(posts, thread);
    for (const [index, [handle, text]] of thread.comments.entries()) {
      const fraction = (index + 1) * COMMENT_DELAY_FRACTION;
      const timestamp = getTimeAfterPost(post, fraction);
      await runPastAction({ db, user: users[handle], timestamp }, context =>
        createComment(context, post, { text }),
      );
    }
  }
}

async function seedShares(db, { users, shares, posts }) {
  for (const share of shares) {
    const list = requirePost(posts, share);
    const { timestamp } = getPastTime(share.daysAgo);
    await runPastAction({ db, user: users[share.owner], timestamp }, context =>
      shareList(context, list.id, users[share.recipient].id),
    );
  }
}

async function seedBookmarks(db, { users, bookmarks }) {
  for (const { owner, friend, daysAgo, ...album } of bookmarks) {
    await createBookmark(db, users[owner], {
      itemId: await findItemId(db, { kind: 'album', ...album }),
      fromUserId: users[friend]?.id,
      updatedAt: getPastTime(daysAgo).timestamp,
    });
  }
}

/** Creates the interactions of social.json. `users` are Accounts whose logs, concerts and lists exist. */
export async function seedSocial(db, users) {
  await backdateActivities(db);
  const seedContext = {
    ...(await readSeedFile('social.json')),
    users: keyBy(users, 'handle'),
    posts: await findPosts(db),
  };
  await seedFollows(db, seedContext);
  await seedLikes(db, seedContext);
  await seedComments(db, seedContext);
  await seedShares(db, seedContext);
  await seedBookmarks(db, seedContext);
  await markOldNotificationsRead(db);
}
