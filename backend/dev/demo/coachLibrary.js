import { randomUUID } from 'node:crypto';
import { getBuiltInExerciseId } from '../../database/starterLibrary/buildLibrary.js';
import { addContent, PLANS, WORKOUTS } from '../../src/services/library.js';

const buildBlock = (exerciseKey, fields) => ({ exerciseId: getBuiltInExerciseId(exerciseKey), ...fields });
const buildSets = (key, sets, reps, fields) => buildBlock(key, { format: 'sets', sets, reps, ...fields });
const buildTimed = (key, sets, seconds, fields) =>
    buildBlock(key, { format: 'timed', sets, seconds, ...fields });
const buildEmom = (key, rounds, reps) => buildBlock(key, { format: 'emom', rounds, reps });

const CIRCUIT = { circuitId: 'main' };

const BLOCKS_BY_TITLE = {
    'Upper Body': [
        buildSets('pushUp', 4, 8),
        buildSets('bentOverRow', 4, 10, { weightKg: 12 }),
        buildSets('overheadPress', 3, 10, { weightKg: 8 }),
        buildTimed('highPlank', 3, 40),
    ],
    'Legs & Core': [
        buildSets('gobletSquat', 4, 10, { weightKg: 18, notes: 'Pause for a second at the bottom.' }),
        buildSets('reverseLunge', 3, 12),
        buildSets('gluteBridge', 3, 15),
        buildEmom('mountainClimber', 10, 20),
        buildTimed('plank', 3, 45),
    ],
    'Full Body': [
        buildSets('kettlebellDeadlift', 4, 10, { weightKg: 24 }),
        buildSets('bodyweightSquat', 4, 15, CIRCUIT),
        buildSets('pushUp', 4, 8, CIRCUIT),
        buildSets('deadBug', 4, 12, CIRCUIT),
        buildTimed('highKnees', 4, 30),
    ],
    'Cardio Burst': [
        buildTimed('highKnees', 3, 40),
        buildEmom('burpee', 8, 6),
        buildTimed('shadowBoxing', 2, 60),
    ],
    'Core Foundations': [
        buildTimed('plank', 3, 30),
        buildSets('deadBug', 3, 10),
        buildSets('birdDog', 3, 10),
        buildSets('heelTap', 3, 12),
    ],
    'Core & Cardio': [
        buildEmom('mountainClimber', 8, 20),
        buildSets('reverseCrunch', 3, 12),
        buildTimed('hollowHold', 3, 20),
    ],
    'Hips & Back': [
        buildSets('gluteBridge', 4, 15),
        buildSets('superman', 3, 10),
        buildSets('donkeyKick', 3, 12, { perSide: true }),
    ],
};

const PLAN_DEFINITIONS = {
    foundations: {
        title: 'Foundations',
        description: 'Ten steady weeks to make training a habit.',
        weeks: 10,
        titlesByDay: { 1: 'Legs & Core', 3: 'Upper Body', 5: 'Full Body' },
    },
    homeStrength: {
        title: 'Home Strength',
        description: 'Get stronger with a kettlebell and a pair of dumbbells.',
        goal: 'strength',
        level: 'intermediate',
        isPublished: true,
        weeks: 6,
        titlesByDay: { 1: 'Upper Body', 3: 'Legs & Core', 5: 'Full Body', 6: 'Cardio Burst' },
    },
    coreReset: {
        title: 'Core Reset',
        description: 'Two short weeks for a steadier back and hips.',
        goal: 'core',
        weeks: 2,
        titlesByDay: { 1: 'Core Foundations', 3: 'Core & Cardio', 5: 'Hips & Back' },
    },
};

/** Stores the demo coach's workouts and plans. Returns the plans by key, and the workouts. */
export const createCoachLibrary = async (context, coach) => {
    const workouts = [];
    for (const [title, blocks] of Object.entries(BLOCKS_BY_TITLE)) {
        workouts.push(await addContent(context, coach, WORKOUTS, { id: randomUUID(), title, blocks }));
    }
    const plans = {};
    for (const [key, { titlesByDay, ...fields }] of Object.entries(PLAN_DEFINITIONS)) {
        const listDays = week =>
            Object.entries(titlesByDay).map(([day, title]) => ({
                week,
                day: Number(day),
                workoutId: workouts.find(workout => workout.title === title).id,
            }));
        const days = Array.from({ length: fields.weeks }, (_, index) => listDays(index + 1)).flat();
        plans[key] = await addContent(context, coach, PLANS, { id: randomUUID(), ...fields, days });
    }
    return { plans, workouts };
};
