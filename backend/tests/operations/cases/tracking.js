import { randomUUID } from 'node:crypto';
import { buildMeal } from '../../support/nutrition.js';
import { buildMeasurement, buildPhoto, WEIGHT_GOAL } from '../../support/progress.js';
import { OWN_COACH, OWNER, OWNER_AND_COACH, SIGNED_IN } from '../callers.js';
import {
    buildCreateCases,
    buildDeleteCase,
    buildReadCases,
    buildRecordCase,
    buildSelfCase,
} from '../caseBuilders.js';

const buildHabit = fields => ({ id: randomUUID(), title: 'Stretch', ...fields });

const buildAssignments = (userId, id = randomUUID()) => ({
    title: `Stretch ${randomUUID()}`,
    assignments: [{ id, userId }],
});

const buildHealthImport = ({ today }) => ({
    provider: 'appleHealth',
    metrics: [{ date: today, steps: 4000 }],
    workouts: [{ externalId: randomUUID(), startedAt: new Date().toISOString(), durationSec: 900 }],
    meals: [{ externalId: randomUUID(), date: today, mealType: 'snack', name: 'Apple', kcal: 80 }],
    measurements: [{ type: 'weight', date: today, value: 70 }],
});

const nutritionCases = {
    listMeals: buildReadCases(['meal']),
    createMeal: buildCreateCases(buildSelfCase({ body: ({ owner }) => buildMeal({ userId: owner.id }) }), [
        'meal',
    ]),
    updateMeal: buildRecordCase(OWNER, ['meal'], { body: () => buildMeal() }),
    deleteMeal: buildDeleteCase(OWNER, ['meal']),
    searchFoods: { allowed: SIGNED_IN, query: () => ({ query: 'chicken' }) },
    getNutritionTarget: buildReadCases(['nutritionTarget']),
    updateNutritionTarget: {
        allowed: OWNER_AND_COACH,
        body: ({ owner }) => ({ userId: owner.id, kcal: 1900 }),
    },
};

const habitCases = {
    listHabits: buildReadCases(['habit']),
    createHabit: [
        { allowed: OWNER_AND_COACH, body: ({ owner }) => buildHabit({ userId: owner.id }) },
        ...buildCreateCases(buildSelfCase({ name: 'without userId', body: () => buildHabit() }), ['habit']),
    ],
    createHabitAssignments: [
        { allowed: OWN_COACH, body: ({ owner }) => buildAssignments(owner.id) },
        {
            name: "to another client with the id of the owner's habit",
            allowed: [],
            fixtures: ['habit'],
            body: ({ otherClient, habit }) => buildAssignments(otherClient.id, habit.id),
        },
    ],
    updateHabit: buildRecordCase(OWNER_AND_COACH, ['habit'], { body: () => ({ target: 3 }) }),
    deleteHabit: buildDeleteCase(OWNER, ['habit']),
    listHabitChecks: buildReadCases(['habit', 'habitCheck']),
    setHabitCheck: {
        allowed: OWNER,
        fixtures: ['habit'],
        body: ({ habit, today }) => ({ habitId: habit.id, date: today, count: 1 }),
    },
};

const progressCases = {
    listGoals: buildReadCases(['goal']),
    createGoal: buildCreateCases(buildSelfCase({ body: () => ({ id: randomUUID(), ...WEIGHT_GOAL }) }), [
        'goal',
    ]),
    replaceGoal: buildRecordCase(OWNER, ['goal'], { body: () => ({ targetValue: 64 }) }),
    deleteGoal: buildDeleteCase(OWNER, ['goal']),
    listMeasurements: buildReadCases(['measurement']),
    createMeasurement: [
        ...buildCreateCases(buildSelfCase({ body: () => buildMeasurement() }), ['measurement']),
        ...buildCreateCases(
            buildSelfCase({ name: 'from a device', body: () => buildMeasurement({ source: 'device' }) }),
            ['measurement'],
        ),
    ],
    updateMeasurement: buildRecordCase(OWNER, ['measurement'], { body: () => ({ value: 71 }) }),
    deleteMeasurement: buildDeleteCase(OWNER, ['measurement']),
    listPhotos: [
        ...buildReadCases(['imageKey', 'sharedPhoto']),
        {
            name: 'that are private',
            allowed: OWNER,
            isolated: OWN_COACH,
            fixtures: ['imageKey', 'privatePhoto'],
            query: ({ owner }) => ({ userId: owner.id }),
        },
    ],
    createPhoto: [
        {
            allowed: OWNER,
            fixtures: ['imageKey'],
            body: ({ imageKey }) => buildPhoto({ mediaKey: imageKey }),
        },
        {
            name: "with the owner's coachConnectionId",
            allowed: [],
            isolated: ['otherClient'],
            fixtures: ['otherImageKey'],
            body: ({ otherImageKey, owner }) =>
                buildPhoto({
                    mediaKey: otherImageKey,
                    sharedWithCoach: true,
                    coachConnectionId: owner.coachConnectionId,
                }),
        },
        {
            name: 'with the id of a stored record',
            allowed: [],
            fixtures: ['imageKey', 'privatePhoto', 'otherImageKey'],
            body: ({ otherImageKey, privatePhoto }) =>
                buildPhoto({ id: privatePhoto.id, mediaKey: otherImageKey }),
        },
    ],
    updatePhoto: buildRecordCase(OWNER, ['imageKey', 'sharedPhoto'], { body: () => ({ pose: 'side' }) }),
    deletePhoto: buildDeleteCase(OWNER, ['imageKey', 'sharedPhoto']),
};

const deviceCases = {
    listDailyMetrics: buildReadCases(['dailyMetric']),
    saveDailyMetric: buildSelfCase({
        fixtures: ['dailyMetric'],
        body: ({ owner, today }) => ({ userId: owner.id, date: today, source: 'appleHealth', steps: 5000 }),
    }),
    createHealthImport: buildSelfCase({ fixtures: ['dailyMetric', 'goal'], body: buildHealthImport }),
    listDeviceLinks: buildReadCases(['deviceLink']),
    saveDeviceLink: buildSelfCase({
        fixtures: ['deviceLink'],
        body: () => ({ provider: 'appleHealth', dataGroup: 'activity', status: 'revoked' }),
    }),
};

export const cases = { ...nutritionCases, ...habitCases, ...progressCases, ...deviceCases };
