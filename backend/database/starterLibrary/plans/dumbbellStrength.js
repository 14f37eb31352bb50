import { buildCircuit, buildReps, buildTimed, buildWarmUp, PER_SIDE } from '../blocks.js';

const MAIN_LIFT_BY_WEEK = [
    { sets: 3, reps: 8 },
    { sets: 3, reps: 10 },
    { sets: 3, reps: 12 },
    { sets: 4, reps: 10 },
    { sets: 4, reps: 11 },
    { sets: 4, reps: 12 },
];
const LOAD_NOTE = 'Pick a weight that leaves you two good reps in reserve.';
const FINISHER = { sets: 2, restSeconds: 25 };

const buildMainLift = (exerciseKey, week) => {
    const { sets, reps } = MAIN_LIFT_BY_WEEK[week - 1];
    return buildReps(exerciseKey, reps, { sets, restSeconds: 60, notes: LOAD_NOTE });
};

export default {
    title: 'Dumbbell Strength',
    description:
        'Three main lifts a session with a pair of dumbbells, then a short finisher. Reps climb for three weeks, and a fourth set arrives in week 4.',
    goal: 'strength',
    level: 'intermediate',
    weeks: 6,
    sessions: [
        {
            day: 1,
            title: 'Squat & Press',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'bodyweightSquat', 'plankToPike'),
                buildMainLift('dumbbellSquat', week),
                buildMainLift('floorPress', week),
                buildMainLift('bentOverRow', week),
                ...buildCircuit(FINISHER, [
                    buildTimed('mountainClimber', 30),
                    buildTimed('plank', 25 + 5 * week),
                ]),
            ],
        },
        {
            day: 3,
            title: 'Hinge & Shoulders',
            listBlocks: week => [
                ...buildWarmUp('jogInPlace', 'goodMorning', 'catCow'),
                buildMainLift('romanianDeadlift', week),
                buildMainLift('overheadPress', week),
                buildMainLift('weightedBridge', week),
                ...buildCircuit(FINISHER, [
                    buildReps('bicepsCurl', 12),
                    buildReps('tricepsKickback', 12),
                    buildReps('deadBug', 5 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 5,
            title: 'Lunge & Pull',
            listBlocks: week => [
                ...buildWarmUp('buttKick', 'squatToReach', 'birdDog'),
                { ...buildMainLift('dumbbellLunge', week), ...PER_SIDE },
                buildMainLift('bentOverRow', week),
                buildMainLift('floorPress', week),
                ...buildCircuit(FINISHER, [buildReps('thruster', 8), buildReps('legRaise', 7 + week)]),
            ],
        },
    ],
};
