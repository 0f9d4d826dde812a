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
 * Returns the `pairs` (`{ viewerEntry, otherEntry }`) of matching entries in the viewer's order,
 * the entries of only one list, and the number of concerts in `otherEntries` that the viewer may not see.
 */
export function compareEntries(viewerEntries, otherEntries) {
  const visibleEntries = otherEntries.filter(entry => entry.refId !== null);
  const unmatchedByKey = groupBy(visibleEntries, getMatchKey);
  const pairs = [];
  const viewerOnly = [];
  for (const viewerEntry of viewerEntries) {
    const otherEntry = unmatchedByKey[getMatchKey(viewerEntry)]?.shift();
    if (otherEntry) {
      pairs.push({ viewerEntry, otherEntry });
    } else {
      viewerOnly.push(viewerEntry);
    }
  }
  return {
    pairs,
    viewerOnly,
    otherOnly: sortBy(Object.values(unmatchedByKey).flat(), 'position'),
    privateCount: otherEntries.length - visibleEntries.length,
  };
}

/** Returns the `maxCount` pairs with the lowest sum of positions, in the order of each list. */
export function getChartColumns(pairs, maxCount) {
  const topPairs = sortBy(
    pairs,
    ({ viewerEntry, otherEntry }) => viewerEntry.position + otherEntry.position,
  ).slice(0, maxCount);
  return {
    viewerOrder: sortBy(topPairs, 'viewerEntry.position'),
    otherOrder: sortBy(topPairs, 'otherEntry.position'),
  };
}

/** Returns the other user when only their list has the entries of `group`, or null. */
export function getRecommender({ otherList }, group) {
  return group === 'otherOnly' ? otherList.user : null;
}
