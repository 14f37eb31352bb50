import { migrateDatabase } from '../../database/migrate.js';
import { loadDatabaseUrl } from '../config.js';
import { createLogger } from '../logger.js';

await migrateDatabase(loadDatabaseUrl(process.env), createLogger('info'));
