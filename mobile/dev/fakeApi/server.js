// An in-memory API for the Jest tests, run as a child process. It stores and returns records and holds
// no business rules. Tests control it through the routes under /control.
const { randomUUID } = require('node:crypto');
const express = require('express');
const { attachFakeChat } = require('./chat');

const toCollectionName = pathSegment => pathSegment.replace(/-(.)/g, (_, letter) => letter.toUpperCase());

const state = {};

const getCollection = request => (state.collections[toCollectionName(request.params.collection)] ??= []);

const sendProblem = (response, status, message) =>
    response.status(status).json({ status, code: 'refused', message });

const issueTokens = () => {
    state.accessToken = randomUUID();
    return { accessToken: state.accessToken, refreshToken: randomUUID() };
};

const controlRoutes = express
    .Router()
    .post('/reset', ({ body }, response) => {
        Object.assign(state, { ...body, requests: [], stubs: [] });
        response.json(issueTokens());
    })
    .post('/stubs', ({ body }, response) => response.json(state.stubs.push(body)))
    .post('/expire-token', (_request, response) => response.json(issueTokens()))
    .get('/state', (_request, response) => response.json(state));

/** A stub answers `times` matching requests. With `isResponseLost`, the request is handled and then cut off. */
const applyStubs = (request, response, next) => {
    state.requests.push({ method: request.method, path: request.path, body: request.body });
    const stub = state.stubs.find(
        ({ method, path, times }) => method === request.method && path === request.path && times > 0,
    );
    if (!stub) {
        return next();
    }
    stub.times--;
    if (stub.isResponseLost) {
        response.json = () => request.socket.destroy();
        return next();
    }
    response.status(stub.status).json(stub.body);
};

const authenticate = (request, response, next) =>
    request.headers.authorization === `Bearer ${state.accessToken}`
        ? next()
        : sendProblem(response, 401, 'Please sign in again.');

const buildSnapshot = () => ({
    serverTime: new Date().toISOString(),
    libraryVersion: 'fake',
    user: state.user,
    ...state.values,
    ...Object.fromEntries(
        state.snapshotCollectionNames.map(name => [name, { items: state.collections[name] ?? [] }]),
    ),
});

const recordRoutes = express
    .Router()
    .get('/snapshot', (_request, response) => response.json(buildSnapshot()))
    .patch('/me', ({ body }, response) => response.json(Object.assign(state.user, body)))
    .get('/:collection', (request, response) =>
        response.json({ items: getCollection(request), nextCursor: null }),
    )
    .post('/:collection', (request, response) => {
        const records = getCollection(request);
        if (!request.body.id || !records.some(record => record.id === request.body.id)) {
            records.push(request.body);
        }
        response.status(201).json(request.body);
    })
    .put('/:collection/:id', (request, response) => {
        const record = getCollection(request).find(({ id }) => id === request.params.id);
        return record
            ? response.json(Object.assign(record, request.body))
            : sendProblem(response, 404, 'Not found.');
    })
    .delete('/:collection/:id', (request, response) => {
        const name = toCollectionName(request.params.collection);
        state.collections[name] = getCollection(request).filter(({ id }) => id !== request.params.id);
        response.status(204).end();
    })
    .use((_request, response) => sendProblem(response, 404, 'Not found.'));

const app = express()
    .use(express.json({ limit: '50mb' }))
    .use('/control', controlRoutes)
    .use(applyStubs)
    .post('/auth/session', (_request, response) => response.json({ ...issueTokens(), user: state.user }))
    .post('/auth/refresh', (_request, response) => response.json(issueTokens()))
    .use(authenticate, recordRoutes);

const httpServer = app.listen(0, '127.0.0.1', () => process.send({ port: httpServer.address().port }));
attachFakeChat(httpServer, state);
process.on('disconnect', () => process.exit());
