import { randomUUID } from 'node:crypto';
import { addDays } from '@matside/domain/dates';
import { starterLibrary } from '../../../database/starterLibrary/index.js';
import { buildLog } from '../../support/training.js';
import { AUTHORING_COACH, NOBODY, OWNER, OWNER_AND_AUTHORING_COACH, OWNER_AND_COACH } from '../callers.js';
import {
    buildCreateCases,
    buildDeleteCase,
    buildReadCases,
    buildRecordCase,
    buildSelfCase,
} from '../caseBuilders.js';

const ENROLLMENT = ['plan', 'enrollment'];
const BEST = ['exercise', 'baselineLog', 'bestLog'];

const buildEnrollment = fields => ({ id: randomUUID(), planId: starterLibrary.plans[0].id, ...fields });
const buildEffectiveDate = ({ today }) => ({ effectiveDate: today });
const buildShift = ({ planItem, today }) => ({ scheduledItemId: planItem.id, date: addDays(today, 2) });

const buildActivity = ({ today }, userId) => ({
    id: randomUUID(),
    userId,
    title: 'Swim',
    dueAt: `${today}T12:00:00Z`,
    durationMinutes: 30,
});

const buildLogWithSet = ({ exerciseId = starterLibrary.exercises[0].id, ...fields } = {}) =>
    buildLog({ sets: [{ exerciseId, reps: 8, weightKg: 20, target: { reps: 8 } }], ...fields });

export const cases = {
    listEnrollments: buildReadCases(['assignment']),
    createEnrollment: [
        { allowed: OWNER_AND_COACH, body: ({ owner }) => buildEnrollment({ userId: owner.id }) },
        ...buildCreateCases(buildSelfCase({ name: 'without userId', body: () => buildEnrollment() }), [
            'assignment',
        ]),
        {
            name: 'with an unpublished plan',
            allowed: AUTHORING_COACH,
            fixtures: ['plan'],
            body: ({ plan }) => buildEnrollment({ planId: plan.id }),
        },
    ],
    deleteEnrollment: buildRecordCase(OWNER_AND_COACH, ENROLLMENT),
    startEnrollment: buildRecordCase(OWNER_AND_COACH, ['assignment'], {
        body: ({ today }) => ({ startDate: today }),
        isSingleUse: true,
    }),
    pauseEnrollment: buildRecordCase(OWNER_AND_COACH, ENROLLMENT, {
        body: buildEffectiveDate,
        isSingleUse: true,
    }),
    resumeEnrollment: {
        allowed: OWNER_AND_COACH,
        fixtures: [...ENROLLMENT, 'pause'],
        pathId: 'enrollment',
        body: buildEffectiveDate,
        isSingleUse: true,
    },
    shiftEnrollment: [
        {
            allowed: OWNER_AND_COACH,
            fixtures: [...ENROLLMENT, 'planItem'],
            pathId: 'enrollment',
            body: buildShift,
        },
        buildRecordCase(NOBODY, [...ENROLLMENT, 'planItem', 'otherEnrollment'], {
            name: 'of another client with an item of the owner',
            body: buildShift,
        }),
    ],
    listScheduledItems: buildReadCases(['activity']),
    createScheduledItem: [
        { allowed: OWNER_AND_COACH, body: scenario => buildActivity(scenario, scenario.owner.id) },
        ...buildCreateCases(buildSelfCase({ name: 'without userId', body: buildActivity }), ['activity']),
    ],
    updateScheduledItem: buildRecordCase(OWNER_AND_COACH, ['activity'], {
        body: ({ today }) => ({ date: addDays(today, 1) }),
    }),
    deleteScheduledItem: buildRecordCase(OWNER_AND_COACH, ['activity']),
    skipScheduledItem: buildRecordCase(OWNER_AND_COACH, [...ENROLLMENT, 'planItem']),
    listLogs: buildReadCases(['log']),
    getLog: buildRecordCase(OWNER_AND_COACH, ['log']),
    createLog: [
        ...buildCreateCases(buildSelfCase({ body: () => buildLogWithSet() }), ['log']),
        // A log is never rejected for a reference, and the coach may read the title of their own workout.
        buildSelfCase({
            name: 'with the scheduledItemId and workoutId of the owner',
            allowed: OWNER_AND_AUTHORING_COACH,
            fixtures: ['workout', ...ENROLLMENT, 'planItem'],
            body: ({ planItem, workout }) =>
                buildLog({ scheduledItemId: planItem.id, workoutId: workout.id }),
        }),
        {
            name: "with the coach's exerciseId and no name",
            allowed: [...OWNER_AND_AUTHORING_COACH, 'otherClient'],
            fixtures: ['exercise'],
            body: ({ exercise }) => buildLogWithSet({ exerciseId: exercise.id }),
        },
    ],
    updateLog: buildRecordCase(OWNER, ['log'], { body: () => buildLogWithSet() }),
    deleteLog: buildDeleteCase(OWNER, ['log']),
    listPersonalBests: buildReadCases(['log']),
    listExercisePerformances: buildReadCases(BEST, ({ exercise }) => ({ exerciseId: exercise.id })),
    listBadges: buildReadCases(BEST),
};
