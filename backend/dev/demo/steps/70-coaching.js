import { randomUUID } from 'node:crypto';
import { addDays, MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { logTable } from '../../../src/models/logs.js';
import { recordCheckIn, reviewCheckInAsCoach } from '../../../src/services/checkIns.js';
import { changeClientNote } from '../../../src/services/clients.js';
import { commentOnLog } from '../../../src/services/logComments.js';
import { scheduleActivity } from '../../../src/services/schedule.js';

const REPLY_DELAY_DAYS = 0.2;

// [client, days ago, weight in kg, energy, adherence, note, reply]
const CHECK_INS = [
    [
        'nora',
        22,
        69.6,
        3,
        4,
        'Busy week, but I got most sessions in.',
        'Most is plenty. Keep the evenings light.',
    ],
    ['nora', 15, 69.1, 4, 5, 'Enjoying the new plan.', 'It shows in your squat numbers.'],
    ['nora', 8, 68.8, 4, 4, 'Knee was quiet all week.', 'Great news. Stay with the shorter lunge range.'],
    [
        'priya',
        9,
        61.4,
        5,
        5,
        'Morning workouts are a habit now.',
        'Not one missed. Time for heavier dumbbells.',
    ],
    ['priya', 2, 61.2, 4, 5, '', 'Another perfect week.'],
    ['suki', 8, 57.9, 4, 4, 'Core days are my favourite.', 'Noted for your next plan.'],
    ['suki', 1, 57.6, 4, 5, 'Nearly at the end of the plan. What comes next?'],
    ['jonas', 10, 88.3, 3, 3, 'Travelling for work.', 'Use “Short on time” in the hotel. Ten minutes count.'],
    ['jonas', 3, 88.9, 2, 2, 'The baby is teething and nobody sleeps. Can we make the sessions shorter?'],
];

// The comments on each client's latest workout, as [author, text].
const COMMENTS = {
    nora: [
        ['nora', 'The last set felt heavy. Should I stay at this weight?'],
        ['theo', 'Stay there for one more week. When the last set feels smooth, add 2 kg.'],
    ],
    priya: [['theo', 'Every set on target. Lovely work.']],
    oskar: [['oskar', 'Is it okay to rest a little longer between rounds?']],
};

const NOTES = {
    nora: 'Wants to hike the Dolomites in September. Responds well to small weekly targets. Ask about the knee.',
    milo: 'Night shifts until the end of the month. No weight on the right wrist yet.',
};

const getContextDaysAgo = (context, dayCount) => ({
    ...context,
    clock: { now: () => context.clock.now() - dayCount * MILLISECONDS_PER_DAY },
});

const addCheckIns = async (context, users) => {
    for (const [name, daysAgo, weightKg, energy, adherence, note, reply] of CHECK_INS) {
        const fields = { id: randomUUID(), weightKg, energy, adherence, note };
        const { id } = await recordCheckIn(getContextDaysAgo(context, daysAgo), users[name], fields);
        if (reply) {
            const replyContext = getContextDaysAgo(context, daysAgo - REPLY_DELAY_DAYS);
            await reviewCheckInAsCoach(replyContext, users.theo, id, { text: reply });
        }
    }
};

const addComments = async (context, users) => {
    for (const [name, comments] of Object.entries(COMMENTS)) {
        const logs = await logTable.listAll(context.pool, users[name].id);
        const log = logs.find(({ source }) => source === 'manual');
        for (const [index, [authorName, text]] of comments.entries()) {
            const { id } = await commentOnLog(context, users[authorName], log.id, { id: randomUUID(), text });
            await context.pool.query(
                `UPDATE log_comments SET created_at = least(created_at, $2::timestamptz + $3 * interval '45 minutes')
                WHERE id = $1`,
                [id, log.startedAt, index + 1],
            );
        }
    }
};

/** Every step has just created its notifications, so each gets the time of its cause. */
const backdateNotifications = async pool => {
    await pool.query(`
        UPDATE notifications SET created_at = coalesce(
            (SELECT earned_at FROM badges WHERE id = badge_id),
            (SELECT created_at FROM log_comments WHERE id = comment_id),
            (SELECT least(now(), start_date - interval '14 hours') FROM enrollments
                WHERE id = enrollment_id AND start_date IS NOT NULL),
            (SELECT CASE kind WHEN 'checkIn' THEN created_at ELSE reviewed_at END FROM check_ins WHERE id = subject_id),
            (SELECT created_at FROM habits WHERE id = subject_id),
            created_at)`);
    await pool.query(`
        UPDATE notifications SET is_read = true
        WHERE kind <> 'checkIn' AND created_at < now() - interval '3 days'`);
};

export const addDemoData = async (context, { users, today }) => {
    await addCheckIns(context, users);
    await addComments(context, users);
    for (const [name, text] of Object.entries(NOTES)) {
        await changeClientNote(context, users.theo, users[name].id, { text });
    }
    await scheduleActivity(context, users.theo, {
        id: randomUUID(),
        userId: users.nora.id,
        title: 'Hill walk',
        date: addDays(today, 2),
        time: '09:30',
        durationMinutes: 60,
        notes: 'Easy pace. You should be able to talk the whole way.',
    });
    await backdateNotifications(context.pool);
};
