import { formatCount, joinDetails, joinWords } from './format';

export function describeUser({ handle, followsViewer }) {
  return joinDetails(`@${handle}`, followsViewer && 'follows\u00A0you');
}

/** Returns "Followed by Maya and 2 others" for a SuggestedUser. */
export function describeSuggestion({ followedBy, mutualCount }) {
  const others = mutualCount > 1 ? [formatCount(mutualCount - 1, 'other')] : [];
  return `Followed by ${joinWords([followedBy.displayName, ...others])}`;
}

export function normalizeHandle(text) {
  return text.trim().replace(/^@/, '').toLowerCase();
}
