// The development entry point: the real server with a fake mailer and demo data.
import { fileURLToPath } from 'node:url';
import { migrateDatabase } from '../database/migrate.js';
import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createMediaStore } from '../src/mediaStore.js';
import { createPool } from '../src/models/database.js';
import { runService } from '../src/runService.js';
import { generateToken } from '../src/services/secrets.js';
import { allowPreviewOrigin } from './allowPreviewOrigin.js';
import { createDatabase, devDatabaseName, getDatabaseUrl, hasDatabase } from './databaseServer.js';
import { loadDemoData } from './demo/index.js';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/users.js';
import { createFakeMailer } from './fakeMailer.js';

const startDevServer = async () => {
    const config = loadConfig({
        MEDIA_DIRECTORY: fileURLToPath(new URL('.media', import.meta.url)),
        MEDIA_SIGNING_SECRET: generateToken(),
        SMTP_URL: 'smtp://unused',
        LOG_LEVEL: 'warn',
        ...process.env,
        DATABASE_URL: getDatabaseUrl(devDatabaseName),
    });
    const logger = createLogger(config.logLevel);
    if (!(await hasDatabase(devDatabaseName))) {
        await createDatabase(devDatabaseName);
    }
    await migrateDatabase(config.databaseUrl, logger);

    const dependencies = {
        config,
        logger,
        pool: createPool(config.databaseUrl, logger),
        mailer: createFakeMailer(({ to, subject, text }) =>
            console.log(`Email to ${to}: ${subject}\n${text}`),
        ),
        mediaStore: createMediaStore(config.mediaDirectory),
        clock: { now: Date.now },
    };
    const server = await runService(dependencies, allowPreviewOrigin);
    await loadDemoData(server.context);

    console.log(`API: http://${config.host}:${server.port}`);
    console.log(`Demo logins, all with the password ${DEMO_PASSWORD}:`);
    DEMO_USERS.forEach(({ email, role }) => console.log(`  ${email} (${role})`));
};

await startDevServer().catch(error => {
    console.error(error.message);
    // eslint-disable-next-line n/no-process-exit -- open connections would keep the process alive
    process.exit(1);
});
