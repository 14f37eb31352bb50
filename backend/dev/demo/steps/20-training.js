import { randomUUID } from 'node:crypto';
import { addDays, countDaysBetween } from '@matside/domain/dates';
import { countSets } from '@matside/domain/workouts';
import { listEnrollmentItems } from '../../../src/models/scheduledItems.js';
import { enrollInPlan, startPlan } from '../../../src/services/enrollments.js';
import { recordLog } from '../../../src/services/logs.js';
import { markOverdueItemsMissed } from '../../../src/services/schedule.js';
import { createCoachLibrary } from '../coachLibrary.js';

const NOTES = [
    'Felt strong today.',
    '',
    '',
    'Slept badly, took it steady.',
    '',
    'The last set was tough.',
    '',
];
const FOUNDATIONS_LEAD_DAYS = 77;

// A client misses every `missInterval`-th workout, and logs nothing in the last `idleDayCount` days.
const HISTORIES = {
    nora: { daysSinceStart: 16, missInterval: 9, hasFoundations: true },
    priya: { daysSinceStart: 22, missInterval: Infinity, hasFoundations: true },
    suki: { daysSinceStart: 36, missInterval: 12 },
    oskar: { daysSinceStart: 19, missInterval: 8 },
    milo: { daysSinceStart: 30, missInterval: 2, idleDayCount: 8 },
    jonas: { daysSinceStart: 26, missInterval: 3, idleDayCount: 2 },
};

/** The sets of a workout as done `daysAgo`: loads, reps and holds rise towards the targets over time. */
const buildSets = (workout, daysAgo) => {
    const stepsBelowTarget = Math.floor(daysAgo / 14);
    return workout.blocks.flatMap(({ exerciseId, reps, seconds, weightKg = null, ...block }, blockIndex) =>
        Array.from({ length: countSets(block) }, () => ({
            exerciseId,
            blockIndex,
            target: { reps, seconds, weightKg },
            weightKg: weightKg && Math.max(4, weightKg - stepsBelowTarget),
            reps: reps && (weightKg ? reps : Math.max(4, reps - stepsBelowTarget)),
            seconds: seconds && Math.max(15, seconds - 3 * stepsBelowTarget),
        })),
    );
};

export const addDemoData = async (context, { users, today }) => {
    const { plans, workouts } = await createCoachLibrary(context, users.theo);

    const assignPlan = (client, plan) =>
        enrollInPlan(context, users.theo, { id: randomUUID(), planId: plan.id, userId: client.id });

    const followPlan = async (client, plan, { daysSinceStart, missInterval, idleDayCount = 0 }) => {
        const { id } = await assignPlan(client, plan);
        const enrollment = await startPlan(context, client, id, {
            startDate: addDays(today, -daysSinceStart),
        });
        const items = (await listEnrollmentItems(context.pool, enrollment)).reverse();
        for (const [index, item] of items.entries()) {
            const daysAgo = countDaysBetween(item.date, today);
            const workout = workouts.find(candidate => candidate.id === item.refId);
            if (daysAgo > idleDayCount && (index + 1) % missInterval !== 0) {
                await recordLog(context, client, {
                    id: randomUUID(),
                    workoutId: workout.id,
                    scheduledItemId: item.id,
                    startedAt: item.dueAt.toISOString(),
                    durationSec: workout.estMinutes * 60 + ((index * 47) % 200) - 90,
                    sets: buildSets(workout, daysAgo),
                    effort: 6 + (index % 3),
                    note: NOTES[index % NOTES.length],
                });
            }
        }
    };

    for (const [name, history] of Object.entries(HISTORIES)) {
        if (history.hasFoundations) {
            const daysSinceStart = history.daysSinceStart + FOUNDATIONS_LEAD_DAYS;
            await followPlan(users[name], plans.foundations, { ...history, daysSinceStart });
        }
        await followPlan(users[name], plans.homeStrength, history);
    }
    await assignPlan(users.nora, plans.coreReset);
    await markOverdueItemsMissed(context);
};
