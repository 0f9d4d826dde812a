import { createSlice } from '@reduxjs/toolkit';

/** The user's latest choice for each control whose request is in flight, by key. */
export const pendingValuesSlice = createSlice({
  name: 'pendingValues',
  initialState: {},
  reducers: {
    valueChosen(state, { payload: { key, value } }) {
      state[key] = value;
    },
    saveEnded(state, { payload: key }) {
      delete state[key];
    },
  },
  selectors: {
    selectPendingValue: (state, key) => state[key],
  },
});

const { saveEnded, valueChosen } = pendingValuesSlice.actions;
export const { selectPendingValue } = pendingValuesSlice.selectors;

/**
 * Calls `saveValue` until the latest value of `key` is saved. The calls are sequential,
 * because two requests in flight could reach the server in either order.
 */
export function saveLatestValue(key, value, saveValue) {
  return async (dispatch, getState) => {
    const getLatestValue = () => selectPendingValue(getState(), key);
    const isSaving = getLatestValue() !== undefined;
    dispatch(valueChosen({ key, value }));
    if (isSaving) {
      return;
    }
    try {
      let sentValue;
      while (sentValue !== getLatestValue()) {
        sentValue = getLatestValue();
        await saveValue(sentValue);
      }
    } finally {
      dispatch(saveEnded(key));
    }
  };
}
