import filter from 'lodash/filter';
import get from 'lodash/get';
import remove from 'lodash/remove';
import { baseApi, buildOwnerTags, removeResponse } from './baseApi';
import { refetchActiveQueriesByTag } from './refetchActiveQueries';

/** A follow patches these collections instead of refetching them, so that a row stays after a press. */
const RELATED_USER_ENDPOINTS = [
  'getFollows',
  'getLikers',
  'getSuggestedUsers',
  'matchContacts',
  'searchUsers',
];

// In each group of collections, `userIdPath` locates the user of an item.
const FRIEND_POST_COLLECTIONS = {
  endpointNames: ['getFeed', 'getFriendReviews'],
  userIdPath: 'user.id',
};
const ALL_COLLECTIONS = [
  FRIEND_POST_COLLECTIONS,
  { endpointNames: ['getComments', 'getSharedLists'], userIdPath: 'user.id' },
  { endpointNames: ['getNotifications'], userIdPath: 'actor.id' },
  {
    endpointNames: [...RELATED_USER_ENDPOINTS, 'getRecipients'],
    userIdPath: 'id',
  },
];

/** Calls `updateItems(items)` on each cached page of `endpointNames`. */
function updateCachedItems(endpointNames, updateItems) {
  const { selectCachedArgsForQuery, updateQueryData } = baseApi.util;

  function updateData(data) {
    if (data) {
      (data.pages ?? [data]).forEach(page => updateItems(page.items));
    }
  }

  return (dispatch, getState) => {
    for (const name of endpointNames) {
      for (const queryArg of selectCachedArgsForQuery(getState(), name)) {
        dispatch(updateQueryData(name, queryArg, updateData));
      }
    }
  };
}

function removeUserItems(userId, { endpointNames, userIdPath }) {
  return updateCachedItems(endpointNames, items =>
    remove(items, item => get(item, userIdPath) === userId),
  );
}

function removeUserPosts(userId) {
  return (dispatch, getState) => {
    const queries = filter(getState().api.queries, {
      endpointName: 'getPost',
      data: { post: { userId } },
    });
    for (const { originalArgs } of queries) {
      dispatch(removeResponse('getPost', originalArgs));
    }
  };
}

/** Removes the user and their posts from every cached collection and detail. */
export function removeCachedUser(userId) {
  return dispatch => {
    ALL_COLLECTIONS.forEach(collections =>
      dispatch(removeUserItems(userId, collections)),
    );
    dispatch(removeUserPosts(userId));
  };
}

function storeFollow(userId, isFollowing) {
  function updateUser(user) {
    if (user?.id === userId) {
      user.isFollowing = isFollowing;
    }
  }

  return dispatch => {
    dispatch(baseApi.util.updateQueryData('getProfile', userId, updateUser));
    dispatch(
      updateCachedItems(RELATED_USER_ENDPOINTS, users =>
        users.forEach(updateUser),
      ),
    );
    dispatch(
      updateCachedItems(['getNotifications'], notifications =>
        notifications.forEach(({ actor }) => updateUser(actor)),
      ),
    );
  };
}

/** Updates the cache after a follow or an unfollow. An unfollow removes the user's posts, which may be followers-only. */
export function applyFollowChange({ userId, isFollowing }) {
  return dispatch => {
    dispatch(storeFollow(userId, isFollowing));
    if (!isFollowing) {
      dispatch(removeUserItems(userId, FRIEND_POST_COLLECTIONS));
      dispatch(removeUserPosts(userId));
      dispatch(baseApi.util.invalidateTags(buildOwnerTags(userId)));
    }
    dispatch(refetchActiveQueriesByTag('Relationships'));
  };
}

/** Updates the cache after a block or an unblock. A failed refetch keeps its data, so a blocked user is removed first. */
export function applyBlockChange({ userId, isBlocked }) {
  return dispatch => {
    if (isBlocked) {
      dispatch(removeCachedUser(userId));
    }
    dispatch(baseApi.util.invalidateTags(['Relationships', 'Blocks']));
  };
}
