import noop from 'lodash/noop';

/** Returns an `onQueryStarted` that dispatches `buildAction(queryArg)` when the request succeeds. */
export function dispatchOnSuccess(buildAction) {
  return (queryArg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(() => dispatch(buildAction(queryArg)), noop);
}
