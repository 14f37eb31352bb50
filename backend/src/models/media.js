import sql, { join, raw } from 'sql-template-tag';
import { importDirectory } from '../importDirectory.js';
import { queryRow, queryRows, withTransaction } from './database.js';

// A module in mediaReaders/ exports `isReadableBy(user, key)`: an `sql` condition that holds when
// `user` may see a record that refers to `key`.
const readers = Object.values(await importDirectory(new URL('mediaReaders/', import.meta.url)));

export const insertMedia = (database, media) =>
    queryRow(
        database,
        sql`INSERT INTO media (key, uploader_id, kind, content_type, byte_count, width, height, created_at)
            VALUES (${media.key}, ${media.uploaderId}, ${media.kind}, ${media.contentType},
                ${media.byteCount}, ${media.width ?? null}, ${media.height ?? null}, ${media.createdAt})`,
    );

export const listUploads = (database, userId) =>
    queryRows(database, sql`SELECT key, content_type FROM media WHERE uploader_id = ${userId}`);

// The uploads of a deleted account are hidden at once, before the job removes them.
const selectMedia = key => sql`
    SELECT key, uploader_id, kind, content_type, byte_count, width, height FROM media
    WHERE key = ${key}
        AND NOT EXISTS (SELECT FROM users WHERE users.id = media.uploader_id AND deleted_at IS NOT NULL)`;

export const findMedia = (database, key) => queryRow(database, selectMedia(key));

export const findReadableMedia = (database, user, key) => {
    const conditions = readers.map(reader => sql`(${reader.isReadableBy(user, key)})`);
    return queryRow(
        database,
        sql`${selectMedia(key)} AND (uploader_id = ${user.id} OR ${join(conditions, ' OR ')})`,
    );
};

/** Returns a condition on a row of `media`, built from every foreign key to that table. */
const buildReferenceCondition = async database => {
    const references = await queryRows(
        database,
        sql`SELECT conrelid::regclass::text AS table_name, quote_ident(attname) AS column_name
            FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
            WHERE contype = 'f' AND confrelid = 'media'::regclass
            ORDER BY 1, 2`,
    );
    const conditions = references.map(({ tableName, columnName }) =>
        raw(`EXISTS (SELECT FROM ${tableName} WHERE ${columnName} = media.key)`),
    );
    return join(conditions, ' OR ', '(', ')');
};

/** Deletes what lost its last reference, and what has had none since `createdBefore`. Returns the keys. */
export const deleteUnreferencedMedia = async (pool, createdBefore) => {
    const isReferenced = await buildReferenceCondition(pool);
    await queryRows(
        pool,
        sql`UPDATE media SET was_referenced = true WHERE NOT was_referenced AND ${isReferenced}`,
    );
    return withTransaction(pool, async database => {
        const candidates = await queryRows(
            database,
            sql`SELECT key FROM media
                WHERE (was_referenced OR created_at < ${createdBefore}) AND NOT ${isReferenced}
                FOR UPDATE SKIP LOCKED`,
        );
        // Checked again under the lock, because a reference may have been committed since the first read.
        const deletedRows = await queryRows(
            database,
            sql`DELETE FROM media WHERE key = ANY (${candidates.map(row => row.key)}) AND NOT ${isReferenced}
                RETURNING key`,
        );
        return deletedRows.map(row => row.key);
    });
};
