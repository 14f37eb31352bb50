import { buildCircuit, buildReps, buildTimed, buildWarmUp, PER_SIDE } from '../blocks.js';

const CIRCUIT = { sets: 3, restSeconds: 25 };

export default {
    title: 'Quiet Hours',
    description:
        'No jumping and no thuds, for thin floors, sleeping children and tender joints. You still get strength, cardio and core. All you need is a sturdy chair.',
    goal: 'general',
    level: 'beginner',
    weeks: 4,
    sessions: [
        {
            day: 1,
            title: 'Soft Steps',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'goodMorning', 'halfSquat'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('chairSquat', 8 + 2 * week),
                    buildReps('inclinePushUp', 6 + week),
                    buildReps('donkeyKick', 7 + week, PER_SIDE),
                    buildTimed('shadowBoxing', 30 + 5 * week),
                    buildReps('deadBug', 5 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 3,
            title: 'Slow Burn',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'squatToReach', 'catCow'),
                ...buildCircuit(CIRCUIT, [
                    buildTimed('wallSit', 20 + 5 * week),
                    buildReps('chairDip', 5 + week),
                    buildReps('gluteBridge', 10 + 2 * week),
                    buildReps('frontKick', 7 + week, PER_SIDE),
                    buildReps('birdDog', 5 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 5,
            title: 'Silent Sweat',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'halfSquat', 'catCow'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('reverseLunge', 5 + week, PER_SIDE),
                    buildReps('kneePushUp', 6 + week),
                    buildReps('superman', 7 + week),
                    buildReps('stepBackBurpee', 4 + week),
                    buildTimed('plank', 15 + 5 * week),
                ]),
            ],
        },
    ],
};
