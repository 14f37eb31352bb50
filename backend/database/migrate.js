import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { importDirectory } from '../src/importDirectory.js';
import { createPool, withTransaction } from '../src/models/database.js';

// A module in loaders/ exports `loadContent(database)`, which is safe to repeat.
const loaders = await importDirectory(new URL('loaders/', import.meta.url));

/** Applies the next `count` SQL migrations. */
export const migrateSchema = (databaseUrl, logger, count = Infinity) =>
    runSqlMigrations({
        databaseUrl,
        dir: fileURLToPath(new URL('migrations', import.meta.url)),
        direction: 'up',
        count,
        migrationsTable: 'migrations',
        advisoryLockMode: 'wait',
        logger,
    });

/** Brings the schema, the job queue and the built-in content up to date. */
export const migrateDatabase = async (databaseUrl, logger) => {
    await migrateSchema(databaseUrl, logger);
    const pool = createPool(databaseUrl, logger);
    try {
        await migrateJobQueue({
            pgPool: pool,
            logger: new Logger(() => (_level, text) => logger.debug(text)),
        });
        for (const loader of Object.values(loaders)) {
            await withTransaction(pool, loader.loadContent);
        }
    } finally {
        await pool.end();
    }
};
