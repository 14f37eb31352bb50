import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createRateLimits } from './services/rateLimits.js';
import { createRealtime } from './realtime/index.js';

// Node's default of 5 minutes would cut off a 200 MB upload on a slow uplink.
const REQUEST_TIMEOUT_MILLISECONDS = 30 * 60_000;

/**
 * Starts HTTP and Socket.IO on `config.host` and `config.port`.
 * @param dependencies `{ config, pool, mailer, mediaStore, clock, logger }`
 * @param outerMiddleware Runs before the app, as `(request, response, next)`.
 */
export const startServer = async (dependencies, outerMiddleware = (_request, _response, next) => next()) => {
    const context = { ...dependencies, rateLimits: createRateLimits(dependencies.pool) };
    const app = createApp(context);
    const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MILLISECONDS }, (request, response) =>
        outerMiddleware(request, response, () => app(request, response)),
    );
    context.realtime = createRealtime(httpServer, context);

    httpServer.listen(context.config.port, context.config.host);
    await once(httpServer, 'listening');

    return {
        context,
        httpServer,
        port: httpServer.address().port,
        /** Stops accepting connections and resolves when the requests in progress have finished. */
        stop: () => context.realtime.close(),
    };
};
