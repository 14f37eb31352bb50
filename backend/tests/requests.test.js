import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createLogger } from '../src/logger.js';
import { setUpServer } from './support/setUpServer.js';
import { buildLog } from './support/training.js';

const logLines = [];
const server = await setUpServer({ logger: createLogger('info', { write: line => logLines.push(line) }) });
const client = await server.createClient();

test('the health check succeeds while the database answers', async () => {
    expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('an error is a problem document that names the field and its value', async () => {
    const response = await client.post('/logs', buildLog({ durationSec: 'long' }));

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({
        status: 400,
        code: 'validation_failed',
        detail: expect.stringContaining('durationSec="long"'),
        errors: { durationSec: expect.any(String) },
    });
});

test.each([
    ['a NUL character', { note: 'a\u0000b' }],
    ['a lone surrogate', { note: '\ud83d' }],
    ['30 February', { startedAt: '2026-02-30T10:00:00Z' }],
    ['year 0000', { startedAt: '0000-01-01T10:00:00Z' }],
    ['a leap second', { startedAt: '2016-12-31T23:59:60Z' }],
    ['an id that is not a UUID', { id: '1; DROP TABLE logs' }],
])('a body with %s is a 400', async (_description, fields) => {
    expect((await client.post('/logs', buildLog(fields))).status).toBe(400);
});

test.each(['from=0000-01-01', 'limit=201', 'cursor=abc', 'userId=me'])(
    'the query %s is a 400',
    async query => {
        expect((await client.get(`/logs?${query}`)).status).toBe(400);
    },
);

test('malformed JSON is a 400', async () => {
    expect((await supertest(server.url).post('/auth/session').type('json').send('{"email":')).status).toBe(
        400,
    );
});

test('a body over 1 MB is a 413', async () => {
    expect((await client.post('/logs', buildLog({ note: 'x'.repeat(1_100_000) }))).status).toBe(413);
});

test('an unknown route is a 404 problem', async () => {
    expect((await client.get('/nowhere')).body.code).toBe('not_found');
});

test('a request is logged without its token or query string', async () => {
    const accessToken = await client.getAccessToken();

    await supertest(server.url).get('/badges?from=2020-02-02').auth(accessToken, { type: 'bearer' });

    await expect.poll(() => logLines.join('')).toContain('/badges');
    expect(logLines.join('')).not.toMatch(new RegExp(`${accessToken}|2020-02-02`));
});

test('a deeply nested body is a 400', async () => {
    const text = `{"email": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

    expect((await supertest(server.url).post('/auth/session').type('json').send(text)).status).toBe(400);
});
