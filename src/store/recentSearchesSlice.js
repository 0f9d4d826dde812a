import { createSlice } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { normalizeText } from '../lib/text';

const MAX_SEARCH_COUNT = 10;

function getSearchKey({ kind, query }) {
  return `${kind}:${normalizeText(query)}`;
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] },
  reducers: {
    searchRecorded(state, { payload: search }) {
      state.searches = uniqBy([search, ...state.searches], getSearchKey).slice(
        0,
        MAX_SEARCH_COUNT,
      );
    },
    searchesCleared(state) {
      state.searches = [];
    },
  },
  selectors: {
    selectRecentSearches: state => state.searches,
  },
});

export const { searchesCleared, searchRecorded } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
