import { buildCircuit, buildReps, buildTimed, buildWarmUp, PER_SIDE } from '../blocks.js';

const CIRCUIT = { sets: 3, restSeconds: 25 };

export default {
    title: 'Core Control',
    description:
        'Four weeks for your abs, back and hips, all on the mat. Holds get five seconds longer each week, and every session ends with your heart rate up.',
    goal: 'core',
    level: 'beginner',
    weeks: 4,
    sessions: [
        {
            day: 1,
            title: 'Brace',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'catCow', 'gluteBridge'),
                ...buildCircuit(CIRCUIT, [
                    buildTimed('plank', 15 + 5 * week),
                    buildReps('deadBug', 5 + week, PER_SIDE),
                    buildReps('gluteBridge', 10 + 2 * week),
                    buildTimed('mountainClimber', 15 + 5 * week),
                ]),
            ],
        },
        {
            day: 3,
            title: 'Curl & Lift',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'catCow', 'heelTap'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('crunch', 10 + 2 * week),
                    buildReps('superman', 7 + week),
                    buildTimed('flutterKick', 15 + 5 * week),
                    buildReps('kneeDrive', 7 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 5,
            title: 'Balance',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'goodMorning', 'catCow'),
                ...buildCircuit(CIRCUIT, [
                    buildReps('birdDog', 5 + week, PER_SIDE),
                    buildTimed('bearHold', 15 + 5 * week),
                    buildReps('singleLegBridge', 5 + week, PER_SIDE),
                    buildTimed('shadowBoxing', 25 + 5 * week),
                ]),
            ],
        },
    ],
};
