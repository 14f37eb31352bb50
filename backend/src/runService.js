import closeWithGrace from 'close-with-grace';
import { startJobRunner } from './jobRunner.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MILLISECONDS = 15_000;

/** Runs the server and its jobs until SIGINT or SIGTERM, then finishes the work in progress and exits. */
export const runService = async (dependencies, outerMiddleware) => {
    const { logger, pool } = dependencies;
    const server = await startServer(dependencies, outerMiddleware);
    const jobRunner = startJobRunner(server.context);
    logger.info({ port: server.port }, 'Server is listening');

    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MILLISECONDS, logger }, async ({ signal, err }) => {
        logger[err ? 'error' : 'info']({ signal, err }, 'Server is shutting down');
        await Promise.all([server.stop(), jobRunner.stop()]);
        await pool.end();
    });
    return server;
};
