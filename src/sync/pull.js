import { buildRecoveryMutations } from './buildRecoveryMutations';
import { changesPulled } from './changesPulled';
import { selectSyncCursor } from './confirmedRows';
import { clockOffsetMeasured, recoveryMutationsQueued } from './queueSlice';
import { selectHasPulled } from './selectors';

// A longer round trip includes a suspension of the app, which would distort the offset.
const MAX_CLOCK_SAMPLE_MS = 15_000;

/** Calls `handlePage` with each page of changes after `cursor`, and resolves with the last cursor. */
function fetchPages(cursor, handlePage) {
  return async (dispatch, getState, { getCurrentTime, sendRequest }) => {
    const sentAt = getCurrentTime();
    const page = await sendRequest({ url: '/sync', params: { cursor } });
    const receivedAt = getCurrentTime();
    if (receivedAt - sentAt <= MAX_CLOCK_SAMPLE_MS) {
      dispatch(clockOffsetMeasured(Date.parse(page.serverTime) - receivedAt));
    }
    if (page.nextCursor !== cursor || !selectHasPulled(getState())) {
      handlePage(page);
    }
    return page.hasMore
      ? dispatch(fetchPages(page.nextCursor, handlePage))
      : page.nextCursor;
  };
}

/** Fetches every change to the user's rows since the stored cursor. */
export function pullChanges() {
  return (dispatch, getState) =>
    dispatch(
      fetchPages(
        selectSyncCursor(getState()),
        ({ items, nextCursor, hasMore }) =>
          dispatch(
            changesPulled({
              changes: items,
              cursor: nextCursor,
              isLastPage: !hasMore,
            }),
          ),
      ),
    );
}

/** Fetches every row of a restored database, and queues the writes that it lost before applying them. */
export function pullRestoredDatabase() {
  return async (dispatch, getState, { flushQueue, flushState }) => {
    const changes = [];
    const cursor = await dispatch(
      fetchPages(null, page => changes.push(...page.items)),
    );
    const { tables } = getState().confirmed;
    dispatch(recoveryMutationsQueued(buildRecoveryMutations(tables, changes)));
    await flushQueue();
    dispatch(changesPulled({ changes, cursor, isLastPage: true }));
    // The repeated writes can make the stored cursor valid again, although it skips changes.
    flushState();
  };
}
