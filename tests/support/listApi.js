// Lists on the real API, for Jest and Playwright.
import { findItem } from './testApi';

export async function getList(user, listId) {
  return (await user.get(`/lists/${listId}`)).body;
}

/** Returns the titles of the catalog items in a list, in order. */
export async function getEntryTitles(user, listId) {
  const { entries } = await getList(user, listId);
  return entries.map(entry => entry.item.title);
}

/** Returns a new list with an entry for each of `refIds`. */
export async function postList(user, refIds, fields) {
  const { body: list } = await user.post('/lists', {
    title: 'Favourites',
    kind: 'album',
    ...fields,
  });
  for (const refId of refIds) {
    await user.post(`/lists/${list.id}/entries`, { refId });
  }
  return getList(user, list.id);
}

/** Returns a new list of the first album that each of `queries` finds. */
export async function postAlbumList(user, queries, fields) {
  const items = await Promise.all(queries.map(query => findItem(user, query)));
  return postList(
    user,
    items.map(item => item.id),
    fields,
  );
}

/** Returns a new list of the manual albums "Take 1" to "Take `entryCount`". */
export async function postNumberedList(user, entryCount) {
  const refIds = [];
  for (let position = 1; position <= entryCount; position++) {
    const { body: item } = await user.post('/catalog', {
      kind: 'album',
      title: `Take ${position}`,
      artistName: 'The Fixtures',
    });
    refIds.push(item.id);
  }
  return postList(user, refIds);
}
