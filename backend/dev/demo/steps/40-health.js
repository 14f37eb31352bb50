import { addDays, listDates, MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { importHealthData } from '../../../src/services/healthImports.js';

const DAY_COUNT = 60;

const DEVICES = [
    { name: 'nora', provider: 'appleHealth', typicalSteps: 7800 },
    { name: 'priya', provider: 'appleHealth', typicalSteps: 10_400 },
    { name: 'oskar', provider: 'healthConnect', typicalSteps: 6100 },
];

const buildMetric = (date, index, typicalSteps) => ({
    date,
    steps: Math.round(typicalSteps * (1 + 0.3 * Math.sin(index * 2.3))),
    sleepMinutes: Math.round(430 + 45 * Math.sin(index * 1.7)),
});

/** Adds no device link: a link belongs to the phone that made it, and any other phone asks to reconnect. */
export const addDemoData = async (context, { users, today }) => {
    const dates = listDates(addDays(today, 1 - DAY_COUNT), DAY_COUNT);
    const now = context.clock.now();
    for (const { name, provider, typicalSteps } of DEVICES) {
        const startedAt = new Date(now - 4 * MILLISECONDS_PER_DAY);
        await importHealthData(context, users[name], {
            provider,
            metrics: dates.map((date, index) => buildMetric(date, index, typicalSteps)),
            workouts: [{ externalId: 'demo-run', title: 'Run', startedAt, durationSec: 1860 }],
        });
    }
};
