const FIRST_PAGE_CURSOR = '';

/**
 * Options of a paged query's hook or `refetch` that request the first page and drop the others.
 * A resume, a reconnection or an invalidation requests every loaded page, so a scrolled list keeps its rows.
 */
export const FIRST_PAGE_ONLY = { refetchCachedPages: false };

/**
 * Returns the `build.infiniteQuery` definition of a `{ items, nextCursor }` collection.
 * `buildRequest(queryArg)` returns an axios config, to which the cursor is added.
 */
export function definePagedQuery(buildRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: FIRST_PAGE_CURSOR,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const request = buildRequest(queryArg);
      return pageParam === FIRST_PAGE_CURSOR
        ? request
        : { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

/** Returns the items of every page in `data`, which is undefined until the first page loads. */
export function getPagedItems(data) {
  return data?.pages.flatMap(page => page.items) ?? [];
}
