/** Defines an endpoint that returns `{items, nextCursor}` as an infinite query. */
export const buildPagedQuery = (build, { query, providesTags }) =>
  build.infiniteQuery({
    query: ({ queryArg, pageParam }) => query({ ...queryArg, cursor: pageParam }),
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
    providesTags,
  });

/** The items of an array response, or of all loaded pages of an infinite query. */
export const getListItems = (data = []) =>
  Array.isArray(data) ? data : data.pages.flatMap(page => page.items);
