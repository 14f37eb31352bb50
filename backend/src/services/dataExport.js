import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ZipArchive } from 'archiver';
import { stringify } from 'csv-stringify/sync';
import { assertFound } from '../errors.js';
import { listExportedTables, listOwnedRows } from '../models/dataExport.js';
import { toSnakeCase } from '../models/database.js';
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

const CSV_BATCH_ROW_COUNT = 500;

// Escaping keeps text such as "=1+1" from running.
const CSV_OPTIONS = {
    escape_formulas: true,
    cast: { boolean: String, date: date => date.toISOString() },
};

/** Works in batches, so that a long history does not stall other requests. */
const formatCsv = async rows => {
    let text = '';
    for (let offset = 0; offset < rows.length; offset += CSV_BATCH_ROW_COUNT) {
        const batch = rows.slice(offset, offset + CSV_BATCH_ROW_COUNT);
        // The byte order mark makes spreadsheets read UTF-8.
        text += stringify(batch, { ...CSV_OPTIONS, header: offset === 0, bom: offset === 0 });
        await yieldToEventLoop();
    }
    return text;
};

const toSnakeCaseKeys = record =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [toSnakeCase(key), value]));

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

/** Returns a ZIP stream with one CSV file per table that has rows of the user, and the user's uploads. */
export const openExportArchive = async (context, userId, query) => {
    const { pool, mediaStore } = context;
    verifyLink(context, `export:${userId}`, query);
    await consumeRateLimit(context, 'dataExport', `download:${userId}`);
    const rowsByName = {
        profile: [toSnakeCaseKeys(assertFound(await findUser(pool, userId), 'User', userId))],
    };
    for (const table of await listExportedTables(pool)) {
        rowsByName[table.tableName] = await listOwnedRows(pool, table, userId);
    }
    rowsByName.sets = listSetRows(rowsByName.logs);

    const archive = new ZipArchive();
    for (const [name, rows] of Object.entries(rowsByName).filter(([, tableRows]) => tableRows.length > 0)) {
        archive.append(await formatCsv(rows), { name: `${name}.csv` });
    }
    for (const media of rowsByName.media) {
        archive.file(mediaStore.getPath(media.key), {
            name: `media/${media.key}.${FILE_EXTENSIONS[media.content_type]}`,
            store: true,
        });
    }
    return archive;
};
