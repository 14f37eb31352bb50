// Derives invalid and borderline requests from a valid one and the contract's schemas.
import { resolveReference } from './index.js';
import { toRawJson } from './transport.js';

const WRONG_TYPE_SAMPLE_COUNT = 2;
const COMBINATION_COUNT = 10;
const NESTING_DEPTH = 20_000;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const DEEP_ARRAY = toRawJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH));
const WRONG_TYPES = [true, 7, 'text', [], [[]], [null], {}, { toString: 1, length: 1e9 }];
const NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 1e308, 5e-324, toRawJson('1e999')];
const TEXTS = ['', ' ', 'a\0b', '\ud800', '\'\\%_"{,}:*&|', '__proto__', 'x'.repeat(5000)];

const toCursor = sortValue => Buffer.from(`${sortValue}|${UNKNOWN_ID}`).toString('base64url');
const CURSORS = [...['text', '\0', '0000-00-00', 'infinity'].map(toCursor), 'after-9999999999', 'before-0'];

const TEXTS_BY_FORMAT = {
    date: ['0000-01-01', '0001-01-01', '1970-01-01', '2026-02-30', '9999-12-31', 'infinity'],
    'date-time': [
        '0000-01-01T00:00:00Z',
        '1970-01-01T00:00:00Z',
        '2016-12-31T23:59:60Z',
        '2026-06-10T10:00:00+05',
        '2026-06-10 10:00:00z',
        '2026-06-10\u00a010:00:00Z',
        '2026-06-10T10:00:00.123456789-23:59',
        '9999-12-31T23:59:59-12:00',
    ],
    timezone: [
        'Pacific/Kiritimati',
        'Etc/GMT+12',
        'Asia/Calcutta',
        'US/Pacific-New',
        'Mars/Olympus',
        '+05:00',
    ],
};

/** A linear congruential generator. Returns a function that picks an item of a list. */
export const createPicker = seed => {
    let state = seed;
    return items => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return items[Math.floor((state / 2 ** 32) * items.length)];
    };
};

const resolveSchema = node => {
    const schema = resolveReference(node);
    return schema.allOf ? resolveSchema(schema.allOf[0]) : schema;
};

const listStrings = ({ enum: members, format, pattern, maxLength }) => {
    if (format || members || pattern) {
        return [...(TEXTS_BY_FORMAT[format] ?? members ?? [UNKNOWN_ID, '23:59']), '', 'a\0b'];
    }
    return [...TEXTS, '😀'.repeat(maxLength ?? 2000)];
};

const listArrays = ({ maxItems = 10 }, [item = 'text'] = []) =>
    [0, 2, maxItems, maxItems + 1].map(length => Array(length).fill(item));

const listValuesOfType = (schema, validValue) =>
    ({
        string: () => listStrings(schema),
        integer: () => NUMBERS,
        number: () => NUMBERS,
        boolean: () => [true, false],
        array: () => listArrays(schema, validValue),
        object: () => [{}],
    })[schema.type]();

/** Lists `{ path, values }` for the field at `path` and for those inside it, optional ones included. */
const listFields = (node, path, validValue) => {
    const schema = resolveSchema(node);
    const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
    return [
        {
            path,
            values: [...listValuesOfType(schema, validValue), ...(path.at(-1) === 'cursor' ? CURSORS : [])],
        },
        ...children.flatMap(([key, child]) => listFields(child, [...path, key], validValue?.[key])),
    ];
};

/** Returns mutations of `request`. A mutation is a list of `{ path, value }`. */
export const listMutations = ({ parameters, bodySchema }, request, pickItem) => {
    const bodyFields = bodySchema ? listFields(bodySchema, ['body'], request.body) : [];
    const fields = [
        ...parameters.flatMap(({ name, schema, in: location }) =>
            listFields(schema, [location === 'path' ? 'params' : 'query', name]),
        ),
        ...bodyFields,
    ];
    const singleChanges = fields.flatMap(({ path, values }) => {
        const wrongTypes = Array.from({ length: WRONG_TYPE_SAMPLE_COUNT }, () => pickItem(WRONG_TYPES));
        return [...values, null, undefined, ...wrongTypes].map(value => ({ path, value }));
    });
    const nestingChanges = bodyFields.slice(0, 2).map(({ path }) => ({ path, value: DEEP_ARRAY }));
    const pairs = Array.from({ length: fields.length > 1 ? COMBINATION_COUNT : 0 }, () => [
        pickItem(singleChanges),
        pickItem(singleChanges),
    ]);
    return [...[...singleChanges, ...nestingChanges].map(change => [change]), ...pairs];
};

const setAtPath = (parent, [key, ...restOfPath], value) => {
    const copy = typeof key === 'number' ? [...(Array.isArray(parent) ? parent : [])] : { ...parent };
    copy[key] = restOfPath.length > 0 ? setAtPath(copy[key], restOfPath, value) : value;
    return copy;
};

export const applyMutation = (request, mutation) =>
    mutation.reduce((mutated, { path, value }) => setAtPath(mutated, path, value), request);

export const describeMutation = mutation =>
    mutation.map(({ path, value }) => `${path.join('.')}=${JSON.stringify(value)?.slice(0, 60)}`).join(', ');
