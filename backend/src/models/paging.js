import { ApiError } from '../errors.js';

const CURSOR_PATTERN = /^([^|]+)\|([0-9a-f-]{36})$/;

/** Returns the `{ sortValue, id }` of the last row of the previous page, or null for the first page. */
export const decodeCursor = cursor => {
    if (!cursor) {
        return null;
    }
    const match = CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString());
    if (!match) {
        throw new ApiError({
            status: 400,
            code: 'invalid_cursor',
            detail: `cursor=${JSON.stringify(cursor)} is not a nextCursor of this API`,
            message: 'We couldn’t load more. Refresh and try again.',
        });
    }
    return { sortValue: match[1], id: match[2] };
};

const encodeCursor = (sortValue, id) =>
    Buffer.from(`${sortValue instanceof Date ? sortValue.toISOString() : sortValue}|${id}`).toString(
        'base64url',
    );

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export const toPage = (rows, limit, sortField) => {
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    return { items, nextCursor: rows.length > limit ? encodeCursor(lastItem[sortField], lastItem.id) : null };
};
