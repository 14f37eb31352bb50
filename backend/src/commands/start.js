import pino from 'pino';
import { loadConfig } from '../config.js';
import { createLogger } from '../logger.js';
import { createSmtpMailer } from '../mailer.js';
import { createMediaStore } from '../mediaStore.js';
import { createPool } from '../models/database.js';
import { runService } from '../runService.js';

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel, pino.destination({ sync: false }));

await runService({
    config,
    logger,
    pool: createPool(config.databaseUrl, logger),
    mailer: createSmtpMailer(config),
    mediaStore: createMediaStore(config.mediaDirectory),
    clock: { now: Date.now },
});
