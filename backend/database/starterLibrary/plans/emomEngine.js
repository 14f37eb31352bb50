import { buildEmom, buildWarmUp } from '../blocks.js';

const getRoundCount = week => (week <= 2 ? 4 : 5);

export default {
    title: 'EMOM Engine',
    description:
        'Every minute on the minute: do the reps, then rest for what is left of it. Reps rise every week, and each block gains a minute in week 3. Expect to jump.',
    goal: 'conditioning',
    level: 'advanced',
    weeks: 4,
    sessions: [
        {
            day: 1,
            title: 'Climb',
            listBlocks: week => [
                ...buildWarmUp('jogInPlace', 'squatToReach', 'plankToPike'),
                buildEmom('mountainClimber', getRoundCount(week), 26 + 4 * week),
                buildEmom('bodyweightSquat', getRoundCount(week), 14 + 2 * week),
                buildEmom('pushUp', getRoundCount(week), 7 + week),
                buildEmom('sitUp', getRoundCount(week), 9 + week),
            ],
        },
        {
            day: 3,
            title: 'Spring',
            listBlocks: week => [
                ...buildWarmUp('buttKick', 'bodyweightSquat', 'pogoHop'),
                buildEmom('squatJump', getRoundCount(week), 8 + 2 * week),
                buildEmom('pikePushUp', getRoundCount(week), 5 + week),
                buildEmom('highKnees', getRoundCount(week), 35 + 5 * week),
                buildEmom('legRaise', getRoundCount(week), 8 + week),
            ],
        },
        {
            day: 5,
            title: 'Burn',
            listBlocks: week => [
                ...buildWarmUp('jogInPlace', 'goodMorning', 'stepBackBurpee'),
                buildEmom('burpee', getRoundCount(week), 5 + week),
                buildEmom('forwardLunge', getRoundCount(week), 10 + 2 * week),
                buildEmom('frontKick', getRoundCount(week), 16 + 2 * week),
                buildEmom('vUp', getRoundCount(week), 7 + week),
            ],
        },
    ],
};
