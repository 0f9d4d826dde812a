import { v4 as generateUuid } from 'uuid';
import {
  zComment,
  zFeedCard,
  zProfile,
  zRelatedUser,
} from '../../src/api/generated/schemas';
import { buildAccount, buildLog, FIXTURE_TIMESTAMP } from './fixtures';

export function buildRelatedUser(fields) {
  return zRelatedUser.parse({
    ...buildAccount({ displayName: 'Maya', handle: 'maya' }),
    isFollowing: false,
    followsViewer: false,
    ...fields,
  });
}

export function buildProfile(fields) {
  return zProfile.parse({
    ...buildRelatedUser(),
    logCount: 0,
    concertCount: 0,
    listCount: 0,
    followerCount: 0,
    followingCount: 0,
    onRepeat: [],
    recentLogs: [],
    recentConcerts: [],
    lists: [],
    ...fields,
  });
}

export function buildCard({
  user = buildRelatedUser(),
  likeCount = 0,
  ...logFields
} = {}) {
  const log = buildLog({ userId: user.id, ...logFields });
  return zFeedCard.parse({
    id: log.id,
    type: 'log',
    postedAt: FIXTURE_TIMESTAMP,
    user,
    likeCount,
    commentCount: 0,
    isLiked: false,
    log,
    concert: null,
    list: null,
  });
}

/** Returns the body of GET /logs/:id for a card. */
export function buildLogDetail({
  log,
  user,
  likeCount,
  commentCount,
  isLiked,
}) {
  return { ...log, user, likeCount, commentCount, isLiked };
}

export function buildComment(fields) {
  return zComment.parse({
    id: generateUuid(),
    postId: generateUuid(),
    user: buildRelatedUser(),
    text: 'River!',
    canDelete: false,
    createdAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}
