import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { listOperations, loadContract } from './contract.js';
import { importDirectory } from './importDirectory.js';
import { logSerializers } from './logger.js';
import { createAuthorizer } from './middleware/authentication.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestValidators } from './middleware/requestValidation.js';

const routeModules = await importDirectory(new URL('routes/', import.meta.url));
const handlersByOperationId = Object.assign({}, ...Object.values(routeModules));

const toExpressPath = path => path.replace(/\{(\w+)\}/g, ':$1');

/**
 * Serves each operation of the contract with the function in routes/ that has its `operationId` as name.
 * Handlers read `context` (pool, mailer, mediaStore, clock, config, logger, realtime) from the request.
 */
export const createApp = context => {
    const contract = loadContract();

    const app = express();
    app.request.context = context;
    app.set('trust proxy', context.config.trustedProxyCount);
    app.set('etag', false);
    app.use(pinoHttp({ logger: context.logger, serializers: logSerializers, wrapSerializers: false }));
    app.use(helmet());
    app.get('/openapi.json', (_request, response) => response.json(contract));

    // Authorization precedes validation, so no body or upload is read from an anonymous caller.
    const validators = createRequestValidators(contract, context.config);
    for (const { path, method, operation } of listOperations(contract)) {
        const handler = handlersByOperationId[operation.operationId];
        if (!handler) {
            throw new Error(`routes/ exports no handler for operationId "${operation.operationId}"`);
        }
        app[method](toExpressPath(path), createAuthorizer(operation), validators, handler);
    }

    app.use(handleUnknownRoute);
    app.use(handleError);
    return app;
};
