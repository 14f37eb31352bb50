import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { getMainCallerName, operations, resolveReference } from './operations/index.js';
import { addFixtures, buildRequest, createScenario } from './operations/scenario.js';
import { openTransport } from './operations/transport.js';
import { setUpServer } from './support/setUpServer.js';

const server = await setUpServer();

// The Socket.IO adapter has connections of its own, on which it publishes after a response.
const poolClients = new Set();
server.pool.on('acquire', client => poolClients.add(client));

const countArrayItems = value =>
    value !== null && typeof value === 'object'
        ? Object.values(value).reduce(
              (sum, child) => sum + countArrayItems(child),
              Array.isArray(value) ? value.length : 0,
          )
        : 0;

const measureRequest = async (operation, scenario, query) => {
    const [operationCase] = operation.cases;
    const request = buildRequest(operationCase, scenario);
    const transport = await openTransport(server.url, scenario[getMainCallerName(operationCase)], operation);
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    const { text } = await transport.send({ ...request, query: { ...request.query, ...query } });
    const statementCount = querySpy.mock.contexts.filter(client => poolClients.has(client)).length;
    querySpy.mockRestore();
    return { statementCount, itemCount: countArrayItems(JSON.parse(text)) };
};

const expectSameStatementCount = (small, large) => {
    expect(large.itemCount).toBeGreaterThan(small.itemCount);
    expect(small.statementCount).toBeGreaterThan(0);
    expect(large.statementCount).toBe(small.statementCount);
};

const measureGrowth = async (operation, rowFixtures) => {
    const scenario = await createScenario(server, operation.cases[0]);
    const small = await measureRequest(operation, scenario);
    await addFixtures(scenario, rowFixtures, 1);
    await addFixtures(scenario, rowFixtures, 2);
    return [small, await measureRequest(operation, scenario)];
};

const isList = ({ name, method, responseSchema = {} }) =>
    method === 'get' && (name.startsWith('list') || resolveReference(responseSchema).properties?.items);

const findOperation = name => operations.find(operation => operation.name === name);

test.for(operations.filter(operation => isList(operation) && operation.name !== 'searchFoods'))(
    '$name runs no more statements for more rows',
    async operation => {
        expectSameStatementCount(...(await measureGrowth(operation, operation.cases[0].fixtures.slice(-1))));
    },
);

test.for(['getSnapshot', 'getClient'])(
    '%s runs no more statements for more rows of each kind',
    async name => {
        const operation = findOperation(name);

        expectSameStatementCount(...(await measureGrowth(operation, operation.cases[0].fixtures)));
    },
);

test('searchFoods runs no more statements for more results', async () => {
    const operation = findOperation('searchFoods');
    const scenario = await createScenario(server, operation.cases[0]);

    expectSameStatementCount(
        await measureRequest(operation, scenario, { limit: 1 }),
        await measureRequest(operation, scenario, { limit: 50 }),
    );
});
