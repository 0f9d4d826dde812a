import pickBy from 'lodash/pickBy';
import { baseApi, buildRehydrationInfo, responsesRestored } from './baseApi';

/**
 * Refetches the queries of mounted screens. RTK Query's focus action also deletes
 * every other cached response, so those are restored for use offline.
 */
export function refetchActiveQueries() {
  return (dispatch, getState) => {
    const previousState = getState().api;
    dispatch(baseApi.internalActions.onFocus());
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
