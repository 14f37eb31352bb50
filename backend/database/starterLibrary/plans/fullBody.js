import { buildCircuit, buildReps, buildTimed, buildWarmUp, PER_SIDE } from '../blocks.js';

// The rest shrinks as the work grows, which keeps every week near 20 minutes.
const getCircuit = week => ({ sets: 3, restSeconds: week <= 2 ? 25 : 20 });

export default {
    title: 'Full Body 20',
    description:
        'Strength, cardio and core in one 20-minute circuit, three times a week. Each week adds a few reps, and the rests get shorter halfway through.',
    goal: 'general',
    level: 'intermediate',
    weeks: 4,
    sessions: [
        {
            day: 1,
            title: 'Push & Squat',
            listBlocks: week => [
                ...buildWarmUp('jogInPlace', 'goodMorning', 'plankToPike'),
                ...buildCircuit(getCircuit(week), [
                    buildReps('pushUp', 7 + week),
                    buildReps('bodyweightSquat', 11 + week),
                    buildReps('gluteBridge', 11 + week),
                    buildTimed('mountainClimber', 25 + 5 * week),
                    buildTimed('plank', 25 + 5 * week),
                ]),
            ],
        },
        {
            day: 3,
            title: 'Lunge & Lift',
            listBlocks: week => [
                ...buildWarmUp('marchInPlace', 'squatToReach', 'catCow'),
                ...buildCircuit(getCircuit(week), [
                    buildReps('reverseLunge', 5 + week, PER_SIDE),
                    buildReps('pikePushUp', 5 + week),
                    buildReps('superman', 9 + week),
                    buildTimed('highKnees', 30 + 5 * Math.floor(week / 2)),
                    buildReps('deadBug', 5 + week, PER_SIDE),
                ]),
            ],
        },
        {
            day: 5,
            title: 'Hinge & Jump',
            listBlocks: week => [
                ...buildWarmUp('buttKick', 'goodMorning', 'halfSquat'),
                ...buildCircuit(getCircuit(week), [
                    buildReps('singleLegDeadlift', 6 + week, PER_SIDE),
                    buildReps('pushUp', 7 + week),
                    buildReps('squatJump', 7 + week),
                    buildTimed('wallSit', 30 + 5 * week),
                    buildReps('legRaise', 9 + week),
                ]),
            ],
        },
    ],
};
