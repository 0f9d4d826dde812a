import noop from 'lodash/noop';

/** Returns an `onQueryStarted` that dispatches `createAction(queryArg)` when the request succeeds. */
export function dispatchOnSuccess(createAction) {
  return (queryArg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(() => dispatch(createAction(queryArg)), noop);
}
