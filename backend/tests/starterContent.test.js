import { DEMONSTRATIONS } from '@matside/domain/figure/demonstrations';
import { validateExercise, validatePlan, validateWorkout } from '@matside/domain/library';
import { sumBy } from '@matside/domain/numbers';
import { countSets } from '@matside/domain/workouts';
import { describe, expect, test } from 'vitest';
import { buildReps } from '../database/starterLibrary/blocks.js';
import { buildLibrary, getBuiltInExerciseId } from '../database/starterLibrary/buildLibrary.js';
import { starterLibrary } from '../database/starterLibrary/index.js';

const { exercises, workouts, plans } = starterLibrary;

const EQUIPMENT_BY_DRAWING = { dumbbellEnds: 'dumbbells', swingingKettlebell: 'kettlebell' };

const findExercise = id => exercises.find(exercise => exercise.id === id);
const findWorkout = id => workouts.find(workout => workout.id === id);
const listPlanWorkouts = title =>
    plans.find(plan => plan.title === title).days.map(day => findWorkout(day.workoutId));

test('there are at least 60 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(60);
});

test('two thirds of the exercises need no equipment', () => {
    const bodyweightExercises = exercises.filter(exercise => exercise.equipment.length === 0);

    expect(bodyweightExercises.length / exercises.length).toBeGreaterThanOrEqual(2 / 3);
});

test('only the ends of the progressions lack an easier or a harder alternative', () => {
    const listNamesWithout = field => exercises.filter(exercise => !exercise[field]).map(({ name }) => name);

    expect(listNamesWithout('easierExerciseId')).toEqual(['March in place', 'Cat-cow']);
    expect(listNamesWithout('harderExerciseId')).toEqual(['Plank row', 'Burpee', 'V-up']);
});

test.each(['easier', 'harder'])(
    'an exercise with no %s alternative describes such a variation',
    direction => {
        const progressionEnds = exercises.filter(exercise => !exercise[`${direction}ExerciseId`]);

        for (const { instructions } of progressionEnds) {
            expect(instructions).toContain(`To make it ${direction}`);
        }
    },
);

test('an id depends on the key alone', () => {
    expect(getBuiltInExerciseId('gobletSquat')).toBe('092cae70-b3d0-5c1f-b27e-0e29134ac4c8');
});

test('a plan with an unknown exercise fails with both keys', () => {
    const sessions = [{ day: 3, title: 'Legs', listBlocks: () => [buildReps('moonSquat', 10)] }];

    expect(() => buildLibrary({ exercisesByKey: {}, plansByKey: { lunar: { weeks: 1, sessions } } })).toThrow(
        'Unknown exercise "moonSquat" in "lunar/1/3"',
    );
});

test('an unknown alternative fails with both keys', () => {
    const exercisesByKey = { squat: { steps: [], harder: 'moonSquat' } };

    expect(() => buildLibrary({ exercisesByKey, plansByKey: {} })).toThrow(
        'Unknown exercise "moonSquat" in "squat"',
    );
});

describe.each(exercises)('exercise $name', exercise => {
    test('passes the rules for a coach’s exercise', () => {
        expect(validateExercise(exercise)).toEqual({});
    });

    test('has a demonstration that shows its equipment', () => {
        const { equipment, furniture } = DEMONSTRATIONS.get(exercise.demonstrationKey);

        const shownEquipment = [
            EQUIPMENT_BY_DRAWING[equipment] ?? equipment,
            furniture?.kind === 'chair' && 'chair',
        ];
        expect(shownEquipment.filter(Boolean)).toEqual(exercise.equipment);
    });

    test('has steps, a cue and muscles', () => {
        expect(exercise.instructions.split('\n').length).toBeGreaterThanOrEqual(3);
        expect(exercise.formCue).toBeTruthy();
        expect(exercise.muscles).not.toHaveLength(0);
    });

    test.each(['easierExerciseId', 'harderExerciseId'])('has no cycle along %s', field => {
        let current = exercise;
        for (let stepCount = 0; current && stepCount < exercises.length; stepCount++) {
            current = findExercise(current[field]);
        }

        expect(current).toBeUndefined();
    });
});

describe.each(workouts)('workout $title', workout => {
    test('passes the rules for a coach’s workout', () => {
        expect(validateWorkout(workout, 'metric')).toEqual({});
    });

    test('takes 15 to 35 minutes', () => {
        expect(workout.estMinutes).toBeGreaterThanOrEqual(15);
        expect(workout.estMinutes).toBeLessThanOrEqual(35);
    });

    test('starts with a warm-up', () => {
        expect(workout.blocks[0].isWarmUp).toBe(true);
    });
});

describe.each(plans)('plan $title', plan => {
    test('passes the rules for a coach’s plan', () => {
        expect(validatePlan(plan)).toEqual({});
    });

    test('prescribes more work each week', () => {
        const getVolume = ({ workoutId }) =>
            sumBy(findWorkout(workoutId).blocks, block => countSets(block) * (block.reps ?? block.seconds));

        for (const day of plan.days.filter(({ week }) => week > 1)) {
            const previousDay = plan.days.find(other => other.week === day.week - 1 && other.day === day.day);
            expect(getVolume(day)).toBeGreaterThan(getVolume(previousDay));
        }
    });
});

test('the feet never leave the floor in Quiet Hours', () => {
    const jumpKeys = listPlanWorkouts('Quiet Hours')
        .flatMap(workout => workout.blocks)
        .map(block => findExercise(block.exerciseId).demonstrationKey)
        .filter(key => DEMONSTRATIONS.get(key).poses.some(pose => pose.isAirborne));

    expect(jumpKeys).toEqual([]);
});

test('every workout of Full Body 20 is within 2 minutes of 20', () => {
    const outliers = listPlanWorkouts('Full Body 20').filter(
        ({ estMinutes }) => Math.abs(estMinutes - 20) > 2,
    );

    expect(outliers).toEqual([]);
});
