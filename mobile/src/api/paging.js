import http from './http';

const MAX_PAGE_SIZE = 200;

/** Returns one `{ items, nextCursor }` page of a collection. */
export const fetchPage = async (path, params) => (await http.get(path, { params })).data;

/** Follows `nextCursor` to the end, and returns every item. */
export const fetchAllItems = async (path, params) => {
    const items = [];
    let cursor;
    do {
        const page = await fetchPage(path, { ...params, limit: MAX_PAGE_SIZE, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
};
