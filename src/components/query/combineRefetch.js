/** Returns `listQuery` with a `refetch` that also refreshes the query behind the list's header. */
const combineRefetch = (listQuery, headerQuery) => ({
  ...listQuery,
  refetch: () => Promise.all([listQuery.refetch(), headerQuery.refetch()]),
});

export default combineRefetch;
