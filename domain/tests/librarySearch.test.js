import { describe, expect, test } from 'vitest';
import {
    filterPlanSummaries,
    indexExercises,
    listInstructionSteps,
    NO_EQUIPMENT,
    OWNED_EQUIPMENT,
    findMatchingExercises,
    summarizePlan,
} from '../src/librarySearch.js';

const buildExercise = (name, fields) => ({
    name,
    category: 'strength',
    muscles: [],
    equipment: [],
    ...fields,
});

describe('findMatchingExercises', () => {
    const index = indexExercises([
        buildExercise('Push-up', { muscles: ['Chest'] }),
        buildExercise('Goblet squat', { muscles: ['Glutes'], equipment: ['kettlebell'] }),
        buildExercise('Walking glute stretch', { category: 'core' }),
        buildExercise('Développé', { equipment: ['dumbbells', 'chair'] }),
        buildExercise('Old squat', { isArchived: true }),
    ]);

    test.each([
        [
            'lists all but the archived, by name',
            {},
            ['Développé', 'Goblet squat', 'Push-up', 'Walking glute stretch'],
        ],
        ['ignores case, word order and extra spaces', { query: ' SQUAT  gob ' }, ['Goblet squat']],
        ['ignores a hyphen', { query: 'pushup' }, ['Push-up']],
        ['accepts a space for a hyphen', { query: 'push up' }, ['Push-up']],
        ['ignores accents', { query: 'developpe' }, ['Développé']],
        ['ranks a name above a muscle', { query: 'glute' }, ['Walking glute stretch', 'Goblet squat']],
        ['reads pattern characters literally', { query: '.*(' }, []],
        ['filters by category', { category: 'core' }, ['Walking glute stretch']],
        ['filters by one equipment type', { equipment: 'chair' }, ['Développé']],
        ['filters by no equipment', { equipment: NO_EQUIPMENT }, ['Push-up', 'Walking glute stretch']],
        [
            'requires every piece of equipment to be owned',
            { equipment: OWNED_EQUIPMENT, ownedEquipment: ['kettlebell', 'chair'] },
            ['Goblet squat', 'Push-up', 'Walking glute stretch'],
        ],
    ])('%s', (_description, filters, expectedNames) => {
        expect(findMatchingExercises(index, { query: '', ...filters }).map(({ name }) => name)).toEqual(
            expectedNames,
        );
    });
});

test('steps lose blank lines and the numbers that their author typed', () => {
    const steps = listInstructionSteps({
        instructions: '1. Stand.\n\n2) Sit.\r\n- Rest.\n1.5 turns is enough.',
    });

    expect(steps).toEqual(['Stand.', 'Sit.', 'Rest.', '1.5 turns is enough.']);
});

test('a plan’s summary has the mean minutes and the equipment of its workouts', () => {
    const plan = { days: [{ workoutId: 'short' }, { workoutId: 'long' }] };
    const workoutsById = {
        short: { estMinutes: 15, blocks: [{ exerciseId: 'curl' }] },
        long: { estMinutes: 25, blocks: [{ exerciseId: 'curl' }, { exerciseId: 'unknown' }] },
    };

    expect(summarizePlan(plan, workoutsById, { curl: { equipment: ['band'] } })).toEqual({
        plan,
        minutes: 20,
        equipment: ['band'],
    });
});

test.each([
    [{ goal: 'core' }, ['Abs']],
    [{ level: 'advanced' }, ['Lift']],
    [{ maxMinutes: 20 }, ['Abs']],
    [{ equipment: 'dumbbells' }, ['Lift']],
    [{ goal: 'core', level: 'advanced' }, []],
])('plans filtered by %j are %j', (filters, expectedTitles) => {
    const summaries = [
        { plan: { title: 'Abs', goal: 'core', level: 'beginner' }, minutes: 20, equipment: [] },
        {
            plan: { title: 'Lift', goal: 'strength', level: 'advanced' },
            minutes: 21,
            equipment: ['dumbbells'],
        },
    ];

    expect(filterPlanSummaries(summaries, filters).map(({ plan }) => plan.title)).toEqual(expectedTitles);
});
