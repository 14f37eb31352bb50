import { generateSamples } from './healthSamples';

const KEY = 'fakes/healthStore';

/**
 * A health store that lasts across a relaunch. It holds generated samples until `setSamples` replaces them
 * with `{ steps, sleep, workouts, nutrition, body }`. `setAccess` sets what `connect` and `getAccess` answer.
 */
export const createHealthSource = storage => {
    const loadState = () => ({ access: 'granted', samples: null, ...JSON.parse(storage.getItem(KEY)) });
    const saveState = changes => storage.setItem(KEY, JSON.stringify({ ...loadState(), ...changes }));

    const createReader =
        name =>
        async ({ startTime, endTime }) => {
            const samples =
                loadState().samples ??
                generateSamples(endTime, Intl.DateTimeFormat().resolvedOptions().timeZone);
            const isInRange = sample =>
                sample.startTime >= startTime && (sample.endTime ?? sample.startTime) <= endTime;
            return (samples[name] ?? []).filter(isInRange);
        };

    return {
        provider: 'appleHealth',
        connect: async () => loadState().access,
        getAccess: async () => loadState().access,
        openSettings: async () => {},
        readSteps: createReader('steps'),
        readWorkouts: createReader('workouts'),
        readSleep: createReader('sleep'),
        readNutrition: createReader('nutrition'),
        readBodyMeasurements: createReader('body'),

        setAccess: access => saveState({ access }),
        setSamples: samples => saveState({ samples }),
    };
};
