import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';
import { stringify } from 'csv-stringify/sync';
import { assertFound } from '../errors.js';
import { toSnakeCaseKeys } from '../models/columns.js';
import { withTransaction } from '../models/database.js';
import { listExportedTables, readOwnedRows } from '../models/dataExport.js';
import { listUploads } from '../models/media.js';
import { findUser } from '../models/users.js';
import { signLink, verifyLink } from './linkSignatures.js';
import { consumeRateLimit } from './rateLimits.js';

const LINK_LIFETIME_SECONDS = 5 * 60;

const FILE_EXTENSIONS = {
    'image/jpeg': 'jpg',
    'image/png': 'png',
    'image/webp': 'webp',
    'video/mp4': 'mp4',
    'video/quicktime': 'mov',
    'video/x-m4v': 'm4v',
};

// Escaping keeps text such as "=1+1" from running.
const CSV_OPTIONS = {
    escape_formulas: true,
    cast: { boolean: String, date: date => date.toISOString() },
};

const listSetRows = logs =>
    logs.flatMap(log =>
        log.sets.map(({ exerciseName, reps, weightKg, seconds }) =>
            toSnakeCaseKeys({
                logId: log.id,
                date: log.date,
                workout: log.title,
                exerciseName,
                reps,
                weightKg,
                seconds,
            }),
        ),
    );

/** A browser downloads the archive, and cannot send a token, so the link carries a signature. */
export const createExportLink = async (context, user) => {
    await consumeRateLimit(context, 'dataExport', user.id);
    const expires = Math.floor(context.clock.now() / 1000) + LINK_LIFETIME_SECONDS;
    return {
        path: `/exports/${user.id}?${signLink(context, `export:${user.id}`, expires)}`,
        expiresAt: new Date(expires * 1000),
    };
};

/**
 * Formats the user's rows batch by batch, and returns the chunks of each CSV file by name. They stay in
 * memory so that a slow download holds no database connection.
 */
const buildCsvFiles = async (database, user) => {
    const chunksByName = {};
    const addRows = (name, rows) => {
        if (rows.length > 0) {
            const isFirst = !chunksByName[name];
            // The byte order mark makes spreadsheets read UTF-8.
            const text = stringify(rows, { ...CSV_OPTIONS, header: isFirst, bom: isFirst });
            (chunksByName[name] ??= []).push(Buffer.from(text));
        }
    };

    addRows('profile', [toSnakeCaseKeys(user)]);
    for (const table of await listExportedTables(database)) {
        for await (const rows of readOwnedRows(database, table, user.id)) {
            addRows(table.tableName, rows);
            if (table.tableName === 'logs') {
                addRows('sets', listSetRows(rows));
            }
        }
    }
    return chunksByName;
};

/** Returns a ZIP stream with one CSV file per table that has rows of the user, and the user's uploads. */
export const openExportArchive = async (context, userId, query) => {
    const { pool, mediaStore } = context;
    verifyLink(context, `export:${userId}`, query);
    await consumeRateLimit(context, 'dataExport', `download:${userId}`);
    const user = assertFound(await findUser(pool, userId), 'User', userId);
    const chunksByName = await withTransaction(pool, database => buildCsvFiles(database, user));

    const archive = new ZipArchive();
    for (const [name, chunks] of Object.entries(chunksByName)) {
        archive.append(Readable.from(chunks), { name: `${name}.csv` });
    }
    for (const { key, contentType } of await listUploads(pool, userId)) {
        archive.file(mediaStore.getPath(key), {
            name: `media/${key}.${FILE_EXTENSIONS[contentType]}`,
            store: true,
        });
    }
    return archive;
};
