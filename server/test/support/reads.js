export async function getBody(user, path, query) {
  const response = await user.get(path, query).expect(200);
  return response.body;
}

/** Returns the items of every page of a collection, from `query.cursor` on. */
export async function getItems(user, path, query) {
  const { items, nextCursor: cursor } = await getBody(user, path, query);
  return cursor === null
    ? items
    : [...items, ...(await getItems(user, path, { ...query, cursor }))];
}

export async function getIds(user, path, query) {
  const items = await getItems(user, path, query);
  return items.map(item => item.id);
}

/** Returns the changes that `user` pulls as a result of `runAction`. */
export async function pullChangesOf(user, runAction) {
  const { nextCursor: cursor } = await getBody(user, '/sync');
  await runAction();
  const { items } = await getBody(user, '/sync', { cursor });
  return items;
}

/** Returns the logs, concerts, lists and bookmarks that a phone has after a full pull. */
export async function pullRows(user) {
  const rows = { logs: [], concerts: [], lists: [], bookmarks: [] };
  let page = { nextCursor: '0', hasMore: true };
  while (page.hasMore) {
    page = await getBody(user, '/sync', { cursor: page.nextCursor });
    for (const { entity, row } of page.items.filter(change => change.row)) {
      rows[entity]?.push(row);
    }
  }
  return rows;
}
