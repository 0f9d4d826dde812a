import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { normalizeText } from './text';

/** Returns the fields that CoverArt needs. `id` is null for a name that is not linked to the catalog. */
function createArtist(title, id = null) {
  return { id, kind: 'artist', title };
}

/**
 * Sums `credits`, each `{ artist, count }`, by artist, highest first. Two artists can have
 * one name, so ids decide; a name without an id counts for the first artist of that name.
 */
function rankCredits(credits) {
  const normalizeName = memoize(normalizeText);
  const linkedArtists = new Map();
  for (const { artist } of credits) {
    const name = normalizeName(artist.title);
    if (artist.id && !linkedArtists.has(name)) {
      linkedArtists.set(name, artist);
    }
  }
  const totals = new Map();
  for (const { artist, count } of credits) {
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

/** Ranks artists by the logs of their albums, their songs and themselves in the item `summaries`. */
export function rankLoggedArtists(summaries) {
  const credits = summaries.map(({ item, playCount }) => ({
    artist:
      item.kind === 'artist'
        ? item
        : createArtist(item.artistName, item.artistId),
    count: playCount,
  }));
  return rankCredits(credits.filter(({ artist }) => artist.title));
}

function getConcertArtists({ headliner, headlinerText, performers }) {
  const artists = [
    headliner ?? createArtist(headlinerText),
    ...performers.map(name => createArtist(name)),
  ].filter(artist => artist.title);
  return uniqBy(artists, artist => normalizeText(artist.title));
}

/** Ranks artists by the `concerts` at which they played, as headliner or not. */
export function rankSeenArtists(concerts) {
  return rankCredits(
    concerts.flatMap(getConcertArtists).map(artist => ({ artist, count: 1 })),
  );
}
