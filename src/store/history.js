import { createSelector } from '@reduxjs/toolkit';
import { buildDiaryEntries } from '../lib/diary';
import { findRecentTopItems } from '../lib/itemRanking';
import { findAnniversaryEntries } from '../lib/onThisDay';
import { listRatedItems } from '../lib/ratedItems';
import { calculateStats, findDefaultYear, listYears } from '../lib/stats';
import { selectConcerts } from './concerts';
import { selectItemSummaries, selectLogs } from './logs';

export const selectDiaryEntries = createSelector(
  [selectLogs, selectConcerts],
  buildDiaryEntries,
);

export const selectAnniversaryEntries = createSelector(
  [selectLogs, selectConcerts, (state, today) => today],
  findAnniversaryEntries,
);

export const selectRecentTopItems = createSelector(
  [selectLogs, (state, today) => today],
  findRecentTopItems,
);

export const selectRatedItems = createSelector(
  [selectItemSummaries, (state, view) => view],
  listRatedItems,
);

export const selectYears = createSelector(
  [selectLogs, selectConcerts],
  listYears,
);

export const selectDefaultYear = createSelector(
  [selectLogs, selectConcerts],
  findDefaultYear,
);

export const selectStats = createSelector(
  [selectLogs, selectConcerts, (state, year) => year],
  calculateStats,
);
