import { changesPulled, selectSyncCursor } from './confirmedRows';
import { clockOffsetMeasured } from './queueSlice';

// A longer round trip includes a suspension of the app, which would distort the offset.
const MAX_CLOCK_SAMPLE_MS = 15_000;

function pullPage() {
  return async (dispatch, getState, { getCurrentTime, sendRequest }) => {
    const cursor = selectSyncCursor(getState());
    const sentAt = getCurrentTime();
    const page = await sendRequest({ url: '/sync', params: { cursor } });
    const receivedAt = getCurrentTime();
    if (receivedAt - sentAt <= MAX_CLOCK_SAMPLE_MS) {
      dispatch(clockOffsetMeasured(Date.parse(page.serverTime) - receivedAt));
    }
    if (page.nextCursor !== cursor) {
      dispatch(changesPulled({ changes: page.items, cursor: page.nextCursor }));
    }
    return page.hasMore;
  };
}

/** Fetches every change to the user's rows since the stored cursor. */
export function pullChanges() {
  return async dispatch => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await dispatch(pullPage());
    }
  };
}
