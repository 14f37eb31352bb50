import { randomUUID } from 'node:crypto';
import { starterLibrary } from '../../../database/starterLibrary/index.js';
import { AUTHORING_COACH, NOBODY, OWN_COACH, OWNER_AND_AUTHORING_COACH, SIGNED_IN } from '../callers.js';
import { buildCreateCases, buildRecordCase } from '../caseBuilders.js';

const buildExercise = fields => ({ id: randomUUID(), name: 'Row', category: 'strength', ...fields });

const buildWorkout = ({ exerciseId = starterLibrary.exercises[0].id, ...fields } = {}) => ({
    id: randomUUID(),
    title: 'Pull day',
    blocks: [{ exerciseId, format: 'sets', sets: 3, reps: 10 }],
    ...fields,
});

const buildPlan = ({ workoutId = starterLibrary.workouts[0].id } = {}) => ({
    id: randomUUID(),
    title: 'Base',
    weeks: 2,
    days: [{ week: 2, day: 4, workoutId }],
});

/**
 * The cases of one kind of content. `references` maps each field that holds an id or a key to a fixture of
 * the owner's coach, which another coach can use neither in new content nor in their own.
 */
const buildContentCases = (kind, buildBody, references) => {
    const fixture = kind.toLowerCase();
    const referenceCases = Object.entries(references).map(([field, fixtureName]) => ({
        name: `with the coach's ${field}`,
        fixtures: [fixtureName],
        body: ({ [fixtureName]: record }) => buildBody({ [field]: record.id ?? record }),
    }));
    const body = () => buildBody();
    return {
        [`createLibrary${kind}`]: [
            ...buildCreateCases({ allowed: AUTHORING_COACH, isolated: ['otherCoach'], body }, [fixture]),
            ...referenceCases.map(fields => ({ ...fields, allowed: AUTHORING_COACH })),
        ],
        [`updateLibrary${kind}`]: [
            buildRecordCase(AUTHORING_COACH, [fixture], { body }),
            ...referenceCases.map(({ fixtures, ...fields }) =>
                buildRecordCase(NOBODY, [...fixtures, `other${kind}`], fields),
            ),
        ],
        [`archiveLibrary${kind}`]: buildRecordCase(AUTHORING_COACH, [fixture]),
    };
};

const buildListCase = (allowed, fixture) => ({
    allowed,
    isolated: SIGNED_IN,
    fixtures: [fixture],
    query: () => ({ limit: 200 }),
});

export const cases = {
    ...buildContentCases('Exercise', buildExercise, {
        videoKey: 'videoKey',
        easierExerciseId: 'exercise',
        harderExerciseId: 'exercise',
    }),
    ...buildContentCases('Workout', buildWorkout, { videoKey: 'videoKey', exerciseId: 'exercise' }),
    ...buildContentCases('Plan', buildPlan, { workoutId: 'workout' }),
    listExercises: buildListCase([...OWNER_AND_AUTHORING_COACH, 'otherClient'], 'exercise'),
    listWorkouts: buildListCase(AUTHORING_COACH, 'workout'),
    listPlans: buildListCase(AUTHORING_COACH, 'plan'),
    getPlanUsage: buildRecordCase(AUTHORING_COACH, ['plan']),
    getEnrollmentPlan: buildRecordCase(OWN_COACH, ['plan', 'enrollment']),
    updateEnrollmentPlan: [
        buildRecordCase(OWN_COACH, ['plan', 'enrollment'], { body: () => buildPlan() }),
        buildRecordCase(NOBODY, ['otherWorkout', 'plan', 'enrollment'], {
            name: 'with the workout of another coach',
            body: ({ otherWorkout }) => buildPlan({ workoutId: otherWorkout.id }),
        }),
    ],
};
