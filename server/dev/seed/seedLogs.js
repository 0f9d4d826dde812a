import { clamp } from 'lodash-es';
import { createLog } from '../../src/logs/service.js';
import { findItemId, findReleases } from './catalog.js';
import { createRandom } from './random.js';
import { getPastTime } from './time.js';

const HISTORY_DAYS = 4 * 365;
const REVIEW_INTERVAL_DAYS = 1.3;
const MIN_ON_REPEAT_RATING = 9;
const TYPICAL_RATINGS = [4, 5, 6, 6, 7, 7, 7, 8, 8, 8, 8, 9, 9];
const UNRATED_RATIO = 0.1;
const PRIVATE_RATIO = 0.05;

function createPastLog(db, user, dayCount, fields) {
  const { timestamp, date } = getPastTime(dayCount);
  return createLog(db, user, {
    listenedOn: date,
    updatedAt: timestamp,
    utcOffsetMinutes: 0,
    ...fields,
  });
}

async function seedHistory(db, user, { artists, logCount }) {
  const random = createRandom(user.handle);
  const releases = await findReleases(db, artists);
  for (let index = 0; index < logCount; index++) {
    const item = random.pickElement(releases);
    // The seed depends on the user and the item, so repeated logs get similar ratings.
    const typicalRating = createRandom(user.handle + item.title).pickElement(
      TYPICAL_RATINGS,
    );
    const rating = clamp(typicalRating + random.getInteger(-1, 1), 1, 10);
    await createPastLog(db, user, 2 + random.getFraction() * HISTORY_DAYS, {
      itemId: item.id,
      rating: random.getFraction() < UNRATED_RATIO ? null : rating,
      visibility: random.getFraction() < PRIVATE_RATIO ? 'private' : 'public',
    });
  }
}

async function seedReviews(db, user, { reviews }) {
  const random = createRandom(user.email);
  for (const [index, { album, artist, rating, review }] of reviews.entries()) {
    const dayCount = index * REVIEW_INTERVAL_DAYS + random.getFraction() / 2;
    await createPastLog(db, user, dayCount, {
      itemId: await findItemId(db, {
        kind: 'album',
        title: album,
        artistName: artist,
      }),
      rating,
      review,
      onRepeat: rating >= MIN_ON_REPEAT_RATING,
    });
  }
}

export async function seedLogs(db, user, account) {
  await seedHistory(db, user, account);
  await seedReviews(db, user, account);
}
