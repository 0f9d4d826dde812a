import pickBy from 'lodash/pickBy';
import { baseApi, buildRehydrationInfo, responsesRestored } from './baseApi';

/**
 * `refetchAction` refetches the queries of mounted screens. It also deletes the
 * other responses that it matches, so those are restored for use offline.
 */
function keepInactiveResponses(refetchAction) {
  return (dispatch, getState) => {
    const previousState = getState().api;
    dispatch(refetchAction);
    const { queries } = getState().api;
    const deletedQueries = pickBy(
      previousState.queries,
      (query, cacheKey) => !(cacheKey in queries),
    );
    dispatch(
      responsesRestored(buildRehydrationInfo(deletedQueries, previousState)),
    );
  };
}

export function refetchActiveQueries() {
  return keepInactiveResponses(baseApi.internalActions.onFocus());
}

export function refetchActiveQueriesByTag(tag) {
  return keepInactiveResponses(baseApi.util.invalidateTags([tag]));
}
