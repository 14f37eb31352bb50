import { randomUUID } from 'node:crypto';
import { migrateDatabase } from '../../database/migrate.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databaseServer.js';
import { createLogger } from '../../src/logger.js';

/** Global setup: migrates one database that every test server copies. Returns the teardown. */
export default async () => {
    const name = `matside_template_${randomUUID().slice(0, 8)}`;
    await createDatabase(name);
    await migrateDatabase(getDatabaseUrl(name), createLogger('error'));
    process.env.TEMPLATE_DATABASE_NAME = name;
    return () => dropDatabase(name);
};
