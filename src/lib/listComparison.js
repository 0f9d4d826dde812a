import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getHeadlinerName } from './concerts';
import { normalizeText } from './text';

/** Each user has their own log of a concert, so concerts match on headliner, date and venue. */
function getMatchKey({ refId, concert }) {
  if (!concert) {
    return refId;
  }
  const name = getHeadlinerName(concert) ?? concert.eventName;
  return [concert.attendedOn, concert.venue.id, normalizeText(name)].join(' ');
}

/**
 * Returns the `pairs` (`{ yours, theirs }`) of matching entries in the viewer's order,
 * the entries of only one list, and the number of their concerts that the viewer may not see.
 */
export function compareEntries(yourEntries, theirEntries) {
  const visibleEntries = theirEntries.filter(entry => entry.refId !== null);
  const unmatchedByKey = groupBy(visibleEntries, getMatchKey);
  const pairs = [];
  const onlyYours = [];
  for (const yours of yourEntries) {
    const theirs = unmatchedByKey[getMatchKey(yours)]?.shift();
    if (theirs) {
      pairs.push({ yours, theirs });
    } else {
      onlyYours.push(yours);
    }
  }
  return {
    pairs,
    onlyYours,
    onlyTheirs: sortBy(Object.values(unmatchedByKey).flat(), 'position'),
    privateCount: theirEntries.length - visibleEntries.length,
  };
}

/** Returns the `maxCount` pairs with the lowest sum of positions, in the order of each list. */
export function getChartColumns(pairs, maxCount) {
  const topPairs = sortBy(
    pairs,
    ({ yours, theirs }) => yours.position + theirs.position,
  ).slice(0, maxCount);
  return {
    yourOrder: sortBy(topPairs, 'yours.position'),
    theirOrder: sortBy(topPairs, 'theirs.position'),
  };
}

/** Returns the other user when only their list has the entries of `group`, or null. */
export function getRecommender({ theirList }, group) {
  return group === 'onlyTheirs' ? theirList.user : null;
}
