import { v4 as generateUuid } from 'uuid';
import { zList } from '../../src/api/generated/schemas';
import { addEntry, createList, selectList } from '../../src/store/lists';
import { buildItem, FIXTURE_TIMESTAMP } from './fixtures';

const LIST_VALUES = {
  title: 'Favourites',
  kind: 'album',
  visibility: 'public',
};

/** Each of `entries` has its `item`, `venue` or `concert`, and may have a `note`. `{}` is a private concert. */
export function buildList({ entries = [], ...fields } = {}) {
  const id = generateUuid();
  return zList.parse({
    ...LIST_VALUES,
    id,
    userId: generateUuid(),
    shareSlug: 'slug',
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: FIXTURE_TIMESTAMP,
    entries: entries.map((entry, index) => ({
      id: generateUuid(),
      listId: id,
      refId: (entry.item ?? entry.venue ?? entry.concert)?.id ?? null,
      position: index + 1,
      note: null,
      item: null,
      venue: null,
      concert: null,
      updatedAt: FIXTURE_TIMESTAMP,
      ...entry,
    })),
    ...fields,
  });
}

export function buildAlbumList(titles) {
  return buildList({
    entries: titles.map(title => ({ item: buildItem({ title }) })),
  });
}

/** Saves a new list with an entry for each EntryContent of `contents` on `device`, and returns its row. */
export async function saveList(device, contents, fields) {
  const id = generateUuid();
  await device.dispatch(
    createList({ id, values: { ...LIST_VALUES, ...fields } }),
  );
  for (const content of contents) {
    await device.dispatch(addEntry(id, content));
  }
  return device.select(selectList, id);
}
