import { MAX_YEAR, MIN_YEAR } from '../schemas.js';
import { sanitizeName } from './sanitizeName.js';
import {
  findChild,
  getChildText,
  getNestedElements,
  readXmlRecords,
} from './xml.js';

const DUMP_LAYOUT = {
  rootNames: ['masters', 'releases'],
  elementNames: new Set([
    ...['master', 'release', 'master_id', 'title', 'year', 'released'],
    ...['artists', 'artist', 'id', 'name', 'join'],
    ...['formats', 'format', 'descriptions', 'description'],
    ...['tracklist', 'track', 'position', 'sub_tracks'],
  ]),
};

const DISCOGS_ID = /^[1-9]\d{0,9}$/;
const NAMESAKE_SUFFIX = / \((\d+)\)$/;
const VARIOUS_ARTISTS_ID = '194';
const SINGLE_FORMATS = ['Single', 'Maxi-Single', '7"'];
const ALBUM_FORMATS = ['Album', 'Mini-Album', 'LP', 'EP', 'Compilation'];
const MASTER_RANK = 0;
const EMPTY_CREDIT = { name: null, artists: [] };

function parseYear(text) {
  const year = Number(text.slice(0, 4));
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR
    ? year
    : null;
}

function parseArtist(element) {
  const id = getChildText(element, 'id');
  const name = getChildText(element, 'name');
  const join = getChildText(element, 'join') || ',';
  return {
    id,
    name:
      id === VARIOUS_ARTISTS_ID
        ? 'Various Artists'
        : sanitizeName(name.replace(NAMESAKE_SUFFIX, '')),
    namesakeNumber: Number(name.match(NAMESAKE_SUFFIX)?.[1] ?? 1),
    separator: join === ',' ? ', ' : ` ${join} `,
  };
}

/** Returns the displayed name and the artists that become items, or undefined without a credit. */
function parseCredit(element) {
  const artists = getNestedElements(element, 'artists')
    .map(parseArtist)
    .filter(artist => artist.name);
  if (artists.length === 0) {
    return undefined;
  }
  const nameParts = artists.flatMap(artist => [artist.name, artist.separator]);
  return {
    name: sanitizeName(nameParts.slice(0, -1).join('')),
    artists: artists.filter(
      ({ id }) => DISCOGS_ID.test(id) && id !== VARIOUS_ARTISTS_ID,
    ),
    isVarious: artists.every(({ id }) => id === VARIOUS_ARTISTS_ID),
  };
}

/** Returns no track for a heading, and the sub-tracks for an index track. */
function parseTracks(element, inheritedCredit, parentTitle) {
  const ownTitle = getChildText(element, 'title');
  // A movement such as "II. Andante" is identified only by the title of its work.
  const title = sanitizeName(
    parentTitle ? `${parentTitle}: ${ownTitle}` : ownTitle,
  );
  const position = getChildText(element, 'position');
  const credit = parseCredit(element) ?? inheritedCredit;
  if (position && ownTitle) {
    return [
      { title, position, credit: credit.isVarious ? EMPTY_CREDIT : credit },
    ];
  }
  return getNestedElements(element, 'sub_tracks').flatMap(subTrack =>
    parseTracks(subTrack, credit, title),
  );
}

function parseReleaseType(element) {
  const formats = getNestedElements(element, 'formats')
    .flatMap(format => getNestedElements(format, 'descriptions'))
    .map(description => description.text.trim());
  const hasAnyFormat = names => names.some(name => formats.includes(name));
  if (hasAnyFormat(SINGLE_FORMATS) && !hasAnyFormat(ALBUM_FORMATS)) {
    return 'single';
  }
  return formats.includes('Compilation') ? 'compilation' : 'album';
}

/** Returns a number whose digits order releases by type, main release first, year and id. */
function computeReleaseRank({ type, isMainRelease, year, id }) {
  const typeDigit = { album: 1, compilation: 2, single: 3 }[type];
  const mainDigit = isMainRelease ? 0 : 1;
  return Number(
    `${typeDigit}${mainDigit}${year ?? 9999}${id.padStart(10, '0')}`,
  );
}

function parseRelease(element, { id, title, credit }) {
  const masterId = getChildText(element, 'master_id');
  const hasMaster = DISCOGS_ID.test(masterId);
  const isMainRelease =
    !hasMaster ||
    findChild(element, 'master_id').attributes.is_main_release === 'true';
  const albumSourceId = hasMaster ? `master/${masterId}` : `release/${id}`;
  const type = parseReleaseType(element);
  const year = parseYear(getChildText(element, 'released'));
  return {
    releaseId: Number(id),
    albumSourceId,
    isAlbum: type !== 'single',
    rank: computeReleaseRank({ type, isMainRelease, year, id }),
    title,
    credit,
    year,
    tracks: getNestedElements(element, 'tracklist').flatMap(track =>
      parseTracks(track, credit),
    ),
  };
}

function parseMaster(element, { id, title, credit }) {
  return {
    releaseId: null,
    albumSourceId: `master/${id}`,
    isAlbum: true,
    rank: MASTER_RANK,
    title,
    credit,
    year: parseYear(getChildText(element, 'year')),
    tracks: [],
  };
}

/** Yields a record for each master or release of a Discogs dump that has an id and a title. */
export async function* readDiscogsRecords(byteChunks) {
  for await (const { element, xmlLength } of readXmlRecords(
    byteChunks,
    DUMP_LAYOUT,
  )) {
    const { id } = element.attributes;
    const title = sanitizeName(getChildText(element, 'title'));
    if (DISCOGS_ID.test(id) && title) {
      const credit = parseCredit(element) ?? EMPTY_CREDIT;
      const parseRecord =
        element.name === 'master' ? parseMaster : parseRelease;
      yield { ...parseRecord(element, { id, title, credit }), xmlLength };
    }
  }
}
