const PAGE_SIZE = 30;

/**
 * Defines an infinite query of remoteApi over a collection that is paged by cursor.
 * `fetchPage(argument, { cursor, limit })` resolves to `{ items, nextCursor }`.
 */
export const definePagedQuery = (build, fetchPage, providesTags) =>
    build.infiniteQuery({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        query:
            ({ queryArg, pageParam }) =>
            () =>
                fetchPage(queryArg, { cursor: pageParam, limit: PAGE_SIZE }),
        providesTags,
    });
