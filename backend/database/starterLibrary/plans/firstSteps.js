import { buildCircuit, buildReps, buildTimed, buildWarmUp, PER_SIDE } from '../blocks.js';

const CIRCUIT = { sets: 2, restSeconds: 35 };

export default {
    title: 'First Steps',
    description:
        'Two gentle weeks for anyone new to training or coming back to it. Learn to squat, push, hinge and brace, with plenty of rest and no equipment.',
    goal: 'general',
    level: 'beginner',
    weeks: 2,
    sessions: [
        {
            day: 1,
            title: 'The Basics',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'goodMorning', 'catCow'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('bodyweightSquat', 6 + 2 * week),
                    buildReps('wallPushUp', 8 + 2 * week),
                    buildReps('gluteBridge', 8 + 2 * week),
                    buildTimed('marchInPlace', 30 + 10 * week),
                    buildTimed('kneePlank', 15 + 5 * week),
                ]),
            ],
        },
        {
            day: 3,
            title: 'Steady & Strong',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'halfSquat', 'catCow'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('birdDog', 4 + week, PER_SIDE),
                    buildReps('goodMorning', 8 + 2 * week),
                    buildReps('calfRaise', 10 + 2 * week),
                    buildTimed('shadowBoxing', 20 + 10 * week),
                    buildReps('heelTap', 4 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 5,
            title: 'Whole Body',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'goodMorning', 'halfSquat'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('splitSquat', 4 + week, PER_SIDE),
                    buildReps('kneePushUp', 4 + 2 * week),
                    buildReps('gluteBridge', 10 + 2 * week),
                    buildReps('squatToReach', 8 + 2 * week),
                    buildReps('deadBug', 4 + week, PER_SIDE),
                ]),
            ],
        },
    ],
};
