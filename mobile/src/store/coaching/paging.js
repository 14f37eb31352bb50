export const PAGE_SIZE = 30;

export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: page => page.nextCursor };
