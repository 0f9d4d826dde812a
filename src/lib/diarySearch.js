import { getHeadlinerName } from './concerts';
import { isInYear } from './dates';
import { buildSearchText, createTextMatcher, isSameText } from './text';
import { formatVenue } from './venues';

// A post is immutable, so its text is normalized once and released with it.
const searchTextByPost = new WeakMap();

function getSearchFields({ kind, post }) {
  if (kind !== 'concert') {
    return [post.item.title, post.item.artistName, post.review];
  }
  return [
    getHeadlinerName(post),
    post.eventName,
    ...post.performers,
    formatVenue(post.venue),
    post.notes,
  ];
}

function getSearchText(entry) {
  let searchText = searchTextByPost.get(entry.post);
  if (searchText === undefined) {
    searchText = buildSearchText(getSearchFields(entry));
    searchTextByPost.set(entry.post, searchText);
  }
  return searchText;
}

/** Normalizes the text of `entries` in advance, so that the first keystroke does not. */
export function indexDiaryEntries(entries) {
  entries.forEach(getSearchText);
}

/** Returns the `entries` of `kind`, null for any, that contain every word of `query`. */
export function filterDiaryEntries(entries, { kind, query }) {
  const entriesOfKind = kind
    ? entries.filter(entry => entry.kind === kind)
    : entries;
  if (query.trim() === '') {
    return entriesOfKind;
  }
  const matchesQuery = createTextMatcher(query);
  return entriesOfKind.filter(entry => matchesQuery(getSearchText(entry)));
}

function getArtistNames({ kind, post }) {
  if (kind === 'concert') {
    return [getHeadlinerName(post), ...post.performers];
  }
  return [kind === 'artist' ? post.item.title : post.item.artistName];
}

/** Returns the `entries` in `year`, null for any, that have an artist with exactly this `name`. */
export function filterArtistEntries(entries, { name, year }) {
  return entries.filter(
    entry =>
      isInYear(entry.date, year) &&
      getArtistNames(entry).some(
        artistName => artistName && isSameText(artistName, name),
      ),
  );
}
