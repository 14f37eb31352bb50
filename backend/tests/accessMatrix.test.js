import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test } from 'vitest';
import { EVERYONE } from './operations/callers.js';
import { PRIVATE_TEXT } from './operations/fixtures.js';
import { casesByName, operations } from './operations/index.js';
import { buildRequest, createScenario } from './operations/scenario.js';
import { createRowLister } from './operations/storedRows.js';
import { sendRequest } from './operations/transport.js';
import { switchCoach } from './support/coaching.js';
import { setUpServer } from './support/setUpServer.js';

// The ids of these rows are known to both sides of a connection.
const SHARED_TABLE_NAMES = ['users', 'accounts', 'coach_connections', 'threads'];

const server = await setUpServer();
const listRows = await createRowLister(server.pool);

const getExpectedOutcome = ({ isPublic, requiredRole }, { allowed, isolated = [] }, callerName) => {
    const role = callerName.endsWith('Coach') ? 'coach' : 'client';
    if (callerName === 'anonymous' && !isPublic) {
        return 'unauthorized';
    }
    if (requiredRole && requiredRole !== role) {
        return 'forbidden';
    }
    if (allowed.includes(callerName)) {
        return 'allowed';
    }
    return isolated.includes(callerName) ? 'isolated' : 'refused';
};

const STATUSES_BY_OUTCOME = {
    allowed: [200, 201, 204],
    isolated: [200, 201, 204],
    unauthorized: [401],
    forbidden: [403],
    refused: [400, 401, 403, 404, 409],
};

/** The rows of the owner and their coach. Those that the coach shares with the other client are not included. */
const listPrivateRows = async ({ owner, ownCoach, otherClient }, caller) => {
    const rows = await listRows([owner, ownCoach].filter(user => user !== caller));
    return rows.filter(
        ({ json }) => !json.includes(otherClient.coachConnectionId) && !json.includes(otherClient.id),
    );
};

const listLeaks = (privateRows, request, response) => {
    const ids = privateRows
        .filter(({ tableName }) => !SHARED_TABLE_NAMES.includes(tableName))
        .map(({ json }) => JSON.parse(json))
        .map(row => row.id ?? row.key ?? row.user_id);
    const requestText = JSON.stringify(request);
    return [PRIVATE_TEXT, ...ids].filter(
        secret => secret && response.text.includes(secret) && !requestText.includes(secret),
    );
};

/** Makes the call, and returns a description of each way in which it differs from `outcome`. */
const listViolations = async (operation, operationCase, scenario, callerName, outcome) => {
    const { owner, ownCoach, otherClient, otherCoach } = scenario;
    if (callerName === 'formerCoach') {
        await switchCoach(server, owner);
    }
    const caller = callerName === 'formerCoach' ? ownCoach : scenario[callerName];
    const listFixedRows = () =>
        outcome === 'isolated'
            ? listPrivateRows(scenario, caller)
            : listRows([owner, ownCoach, otherClient, otherCoach]);
    const request = buildRequest(operationCase, scenario);
    const rowsBefore = outcome === 'allowed' ? null : await listFixedRows();

    const response = await sendRequest(server.url, caller, operation, request);

    const violations = [];
    if (!STATUSES_BY_OUTCOME[outcome].includes(response.status)) {
        violations.push(`received ${response.status} ${response.text.slice(0, 200)}`);
    }
    if (rowsBefore && !isDeepStrictEqual(await listFixedRows(), rowsBefore)) {
        violations.push('changed rows');
    }
    if (rowsBefore) {
        violations.push(...listLeaks(rowsBefore, request, response).map(secret => `returned ${secret}`));
    }
    return violations.map(violation => `${callerName}, expected ${outcome}: ${violation}`);
};

const runCase = async (operation, operationCase) => {
    const violations = [];
    let scenario = null;
    for (const callerName of EVERYONE) {
        const outcome = getExpectedOutcome(operation, operationCase, callerName);
        scenario ??= await createScenario(server, operationCase);
        violations.push(...(await listViolations(operation, operationCase, scenario, callerName, outcome)));
        if (outcome === 'allowed' && operation.method !== 'get') {
            scenario = null;
        }
    }
    return violations;
};

test('every operation and socket event has a case, and every case has an operation', () => {
    expect(Object.keys(casesByName).sort()).toEqual(operations.map(({ name }) => name).sort());
});

describe.each([
    ['listMeals', /^ownCoach, expected isolated: returned /],
    ['updateHabit', /^ownCoach, expected isolated: changed rows/],
])('the matrix itself', (name, expectedViolation) => {
    test(`detects that ${name} reaches the owner's records`, async () => {
        const operation = operations.find(candidate => candidate.name === name);
        const wrongCase = { ...operation.cases[0], allowed: ['owner'], isolated: ['ownCoach'] };

        expect(await runCase(operation, wrongCase)).toContainEqual(expect.stringMatching(expectedViolation));
    });
});

describe.concurrent('only the allowed callers reach the records', () => {
    for (const operation of operations) {
        for (const operationCase of operation.cases) {
            test(`${operation.name} ${operationCase.name ?? ''}`, async () => {
                expect(await runCase(operation, operationCase)).toEqual([]);
            });
        }
    }
});
