import { OWNER, OWNER_AND_COACH, SIGNED_IN } from './callers.js';

/** The case of an operation that concerns the caller's own records, whoever the caller is. */
export const buildSelfCase = fields => ({ allowed: OWNER, isolated: SIGNED_IN, ...fields });

/** The cases of a read that takes `userId`. */
export const buildReadCases = (fixtures, buildQuery = () => ({})) => [
    {
        name: 'with the userId of the owner',
        allowed: OWNER_AND_COACH,
        fixtures,
        query: scenario => ({ ...buildQuery(scenario), userId: scenario.owner.id }),
    },
    buildSelfCase({ name: 'without userId', fixtures, query: buildQuery }),
];

/** `createCase`, and its replay with the id of the record that the last of `fixtures` has stored. */
export const buildCreateCases = (createCase, fixtures, allowedToReplay = createCase.allowed) => [
    createCase,
    {
        ...createCase,
        name: 'with the id of a stored record',
        allowed: allowedToReplay,
        isolated: [],
        fixtures,
        body: scenario => ({ ...createCase.body(scenario), id: scenario[fixtures.at(-1)].id }),
    },
];

/** A case whose path names the record of the last of `fixtures`. */
export const buildRecordCase = (allowed, fixtures, fields) => ({
    allowed,
    fixtures,
    pathId: fixtures.at(-1),
    ...fields,
});

/** A deletion is idempotent, so it also succeeds, with no effect, for a record of someone else. */
export const buildDeleteCase = (allowed, fixtures) =>
    buildRecordCase(allowed, fixtures, { isolated: SIGNED_IN });
