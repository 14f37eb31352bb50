import { addDays, listDates } from '@matside/domain/dates';
import { toLocalDate, toTimestamp } from '@matside/domain/timezones';

const DAY_COUNT = 35;

/** Five weeks of samples that end today, in HealthKit's units. A date always gets the same values. */
export const generateSamples = (now, timezone) => {
    const samples = { steps: [], sleep: [], workouts: [], nutrition: [], body: [] };
    for (const date of listDates(addDays(toLocalDate(now, timezone), 1 - DAY_COUNT), DAY_COUNT)) {
        const getTime = time => toTimestamp({ date, time }, timezone);
        const dayOfMonth = Number(date.slice(-2));
        const variation = Math.sin(dayOfMonth * 2.3);
        const wakeTime = getTime('06:45');
        const asleepMilliseconds = (430 + 40 * variation) * 60_000;

        samples.steps.push({ startTime: getTime('00:00'), count: 7800 + 2400 * variation });
        samples.sleep.push({ startTime: wakeTime - asleepMilliseconds, endTime: wakeTime, isAsleep: true });
        samples.nutrition.push({
            id: `coffee/${date}`,
            startTime: getTime('07:30'),
            name: 'Flat white',
            kcal: 110,
            proteinG: 6,
            carbsG: 9,
            fatG: 6,
        });
        if (dayOfMonth % 4 === 0) {
            samples.workouts.push({
                id: `walk/${date}`,
                startTime: getTime('12:30'),
                durationSec: 2100,
                activity: 'walking',
            });
        }
        if (dayOfMonth % 3 === 0) {
            const values = { weight: 68.8 + 0.3 * variation, bodyFat: 0.265, leanMass: 50.5 };
            for (const [type, value] of Object.entries(values)) {
                samples.body.push({ type, startTime: getTime('07:00'), value });
            }
        }
    }
    return samples;
};
