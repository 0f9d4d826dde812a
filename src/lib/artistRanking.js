import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { normalizeText } from './text';

const VARIOUS_ARTISTS_PATTERN = /^various( artists)?$/i;

/** Returns the fields that CoverArt needs. `id` is null for a name that is not linked to the catalog. */
function createArtist(title, id = null) {
  return { id, kind: 'artist', title };
}

/**
 * Sums `artistCounts`, each `{ artist, count }`, by artist, highest first. Two artists can have
 * one name, so the key is the id; a name without an id counts for the first artist of that name.
 */
export function rankArtists(artistCounts) {
  const normalizeName = memoize(normalizeText);
  const linkedArtists = new Map();
  for (const { artist } of artistCounts) {
    const name = normalizeName(artist.title);
    if (artist.id && !linkedArtists.has(name)) {
      linkedArtists.set(name, artist);
    }
  }
  const totals = new Map();
  for (const { artist, count } of artistCounts) {
    const name = normalizeName(artist.title);
    const linkedArtist = artist.id ? artist : linkedArtists.get(name);
    const key = linkedArtist?.id ?? name;
    if (!totals.has(key)) {
      totals.set(key, { key, artist: linkedArtist ?? artist, count: 0 });
    }
    totals.get(key).count += count;
  }
  return orderBy([...totals.values()], 'count', 'desc');
}

function countLoggedArtists(summaries) {
  return summaries
    .map(({ item, playCount }) => ({
      artist:
        item.kind === 'artist'
          ? item
          : createArtist(item.artistName, item.artistId),
      count: playCount,
    }))
    .filter(
      ({ artist }) =>
        artist.title && !VARIOUS_ARTISTS_PATTERN.test(artist.title),
    );
}

function getConcertArtists({ headliner, headlinerText, performers }) {
  const artists = [
    headliner ?? createArtist(headlinerText),
    ...performers.map(name => createArtist(name)),
  ].filter(artist => artist.title);
  return uniqBy(artists, artist => normalizeText(artist.title));
}

function countSeenArtists(concerts) {
  return concerts
    .flatMap(getConcertArtists)
    .map(artist => ({ artist, count: 1 }));
}

/** Ranks artists by the logs of their albums, their songs and themselves in the item `summaries`. */
export function rankLoggedArtists(summaries) {
  return rankArtists(countLoggedArtists(summaries));
}

/** Ranks artists by the `concerts` at which they played, as headliner or not. */
export function rankSeenArtists(concerts) {
  return rankArtists(countSeenArtists(concerts));
}
