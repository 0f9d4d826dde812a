import { createUser } from '../support/api.js';
import {
  createEntry,
  createList,
  createRef,
  getTimestamp,
} from '../support/factories.js';

/** Returns the position and note of each entry, such as `1:C 2:A 3:B`. */
export function formatRanking(entries) {
  return entries.map(({ position, note }) => `${position}:${note}`).join(' ');
}

/**
 * Creates a user and, at 09:00, a list with one entry for each of `notes`.
 * Returns the user's list client, `user`, `list`, and `entries` keyed by note.
 */
export async function createListFixture(notes, fields) {
  const user = await createUser();
  const updatedAt = getTimestamp('09:00');
  const list = await createList(user, { updatedAt, ...fields });
  const entries = {};
  for (const note of notes) {
    entries[note] = await createEntry(user, list, { note, updatedAt });
  }
  return { user, list, entries, ...createListClient(user, { list, entries }) };
}

/** Returns the requests of `client` to `list`. They identify an entry by its key in `entries`. */
export function createListClient(client, { list, entries }) {
  const url = `/lists/${list.id}`;
  const getEntryUrl = key => `${url}/entries/${entries[key].id}`;
  const getList = async () => (await client.get(url).expect(200)).body;
  return {
    getList,
    getRanking: async () => formatRanking((await getList()).entries),
    updateList: body => client.put(url, body),
    deleteList: query => client.delete(url, query),
    reorderEntries: (keys, body) =>
      client.put(`${url}/order`, {
        entryIds: keys.map(key => entries[key].id),
        ...body,
      }),
    async addEntry(body = {}) {
      const refId = body.refId ?? (await createRef(client, list.kind)).id;
      return client.post(`${url}/entries`, { refId, ...body });
    },
    updateEntry: (key, body) => client.put(getEntryUrl(key), body),
    deleteEntry: (key, query) => client.delete(getEntryUrl(key), query),
  };
}

/** One `[name, sendWrite(listClient, fields)]` for each write to a list with the entries A and B. */
export const LIST_WRITES = [
  [
    'a rename',
    (client, fields) => client.updateList({ title: 'New', ...fields }),
  ],
  ['a reorder', (client, fields) => client.reorderEntries(['B', 'A'], fields)],
  ['an added entry', (client, fields) => client.addEntry(fields)],
  [
    'a note',
    (client, fields) => client.updateEntry('A', { note: 'New', ...fields }),
  ],
  ['a deleted entry', (client, fields) => client.deleteEntry('A', fields)],
];
