import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Forwards requests to `targetUrl`. For each, `chooseFault()` returns `dropRequest`, `loseResponse`,
 * `serverError` or nothing. `close` resolves when no forwarded request is still in progress.
 */
export const startFaultyProxy = async (targetUrl, chooseFault) => {
    const forwardedRequests = [];

    const forwardRequest = async (request, response) => {
        const fault = chooseFault();
        const body = await buffer(request);
        if (fault === 'dropRequest') {
            return response.destroy();
        }
        if (fault === 'serverError') {
            return response.writeHead(503).end();
        }
        const { authorization = '' } = request.headers;
        const targetResponse = await fetch(targetUrl + request.url, {
            method: request.method,
            headers: { authorization, ...(body.length > 0 && { 'content-type': 'application/json' }) },
            body: body.length > 0 ? body : undefined,
        });
        const text = await targetResponse.text();
        if (fault === 'loseResponse') {
            return response.destroy();
        }
        response.writeHead(targetResponse.status, { 'content-type': 'application/json' }).end(text);
    };

    const server = createServer((request, response) => {
        forwardedRequests.push(forwardRequest(request, response).catch(() => response.destroy()));
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close: async () => {
            server.close();
            server.closeAllConnections();
            await Promise.all(forwardedRequests);
        },
    };
};
