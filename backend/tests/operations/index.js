// Valid requests for every operation and socket event, with the callers who may make them. The access
// matrix runs every case. The bad input and statement count tests and the routes benchmark run the first.
import { listOperations, loadContract } from '../../src/contract.js';
import { importDirectory } from '../../src/importDirectory.js';
import { CHAT_EVENTS } from '../../src/realtime/chatEvents.js';

/**
 * @typedef {object} OperationCase
 * @property {string} [name]
 * @property {string[]} allowed The callers whose request succeeds on the scenario's records.
 * @property {string[]} [isolated] Other callers whose request succeeds, without reading or changing them.
 * @property {string[]} [fixtures] Names in fixtures.js, created in order. The last one of a list adds a row.
 * @property {string} [pathId] The user or fixture whose id is the path's `{id}`.
 * @property {Function} [params] Builds the path parameters from the scenario; likewise the next three.
 * @property {Function} [query]
 * @property {Function} [body]
 * @property {Function} [file]
 * @property {boolean} [isSingleUse] After a success, a repeat would not run the same code.
 */

const areas = await importDirectory(new URL('cases/', import.meta.url));

/** @type {Record<string, OperationCase | OperationCase[]>} By operationId or event name. */
export const casesByName = Object.assign({}, ...Object.values(areas).map(area => area.cases));

const contract = loadContract();

export const resolveReference = node =>
    node.$ref
        ?.split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], contract) ?? node;

const httpOperations = listOperations(contract).map(({ path, method, operation }) => ({
    name: operation.operationId,
    path,
    method,
    isPublic: operation.security?.length === 0,
    requiredRole: operation['x-role'],
    parameters: [contract.paths[path], operation]
        .flatMap(node => node.parameters ?? [])
        .map(resolveReference),
    bodySchema: operation.requestBody?.content['application/json']?.schema,
    responseSchema: operation.responses[200]?.content?.['application/json']?.schema,
}));

const SCHEMA_NAMES_BY_EVENT = {
    'thread:join': 'ThreadJoinEvent',
    'message:send': 'MessageSendEvent',
    'message:read': 'MessageReadEvent',
    typing: 'TypingEvent',
};

const socketEvents = Object.keys(CHAT_EVENTS).map(name => ({
    name,
    method: 'emit',
    parameters: [],
    bodySchema: { $ref: `#/components/schemas/${SCHEMA_NAMES_BY_EVENT[name]}` },
}));

export const operations = [...httpOperations, ...socketEvents].map(operation => ({
    ...operation,
    cases: [casesByName[operation.name] ?? []].flat(),
}));

/** The caller for tests that need one successful request. */
export const getMainCallerName = ({ allowed }) => (allowed.includes('owner') ? 'owner' : 'ownCoach');
