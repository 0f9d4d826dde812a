import { findMatchingIds } from './matching.js';

/** Sets `field` of each entry that lacks it to the id of the item that `describeTarget(entry)` matches. */
async function assignLinks(db, entries, field, describeTarget) {
  const unlinkedEntries = entries.filter(entry => !entry[field]);
  if (unlinkedEntries.length === 0) {
    return;
  }
  const ids = await findMatchingIds(db, unlinkedEntries.map(describeTarget));
  unlinkedEntries.forEach((entry, index) => {
    entry[field] = ids[index];
  });
}

function describeArtist({ artistName }) {
  return { kind: 'artist', title: artistName };
}

function describeAlbum({ albumTitle, artistName }) {
  return { kind: 'album', title: albumTitle, artistName };
}

/** Returns copies of `entries` with the `artistId` and `albumId` that their names match. */
export async function resolveLinks(db, entries) {
  const copies = entries.map(entry => ({ ...entry }));
  const creditedEntries = copies.filter(
    entry => entry.kind !== 'artist' && entry.artistName,
  );
  const songs = creditedEntries.filter(
    entry => entry.kind === 'song' && entry.albumTitle,
  );

  await assignLinks(db, creditedEntries, 'artistId', describeArtist);
  await assignLinks(db, songs, 'albumId', song => ({
    ...describeAlbum(song),
    year: song.year,
  }));
  // A song can be older than its album.
  await assignLinks(db, songs, 'albumId', describeAlbum);
  return copies;
}
