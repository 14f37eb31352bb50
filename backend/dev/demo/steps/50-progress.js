import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays } from '@matside/domain/dates';
import { roundTo } from '@matside/domain/numbers';
import { measurementTable } from '../../../src/models/measurements.js';
import { addGoal } from '../../../src/services/goals.js';
import { recordPhoto } from '../../../src/services/photos.js';
import { drawPhoto } from '../drawPhoto.js';
import { storeMediaFile } from '../storeMediaFile.js';

// Each series has one value every `interval` days, and its last one is `endAge` days old.
const SERIES = [
    {
        name: 'nora',
        type: 'weight',
        interval: 7,
        endAge: 0,
        values: [72, 71.7, 71.8, 71.1, 70.6, 70.7, 70, 69.6, 69.9, 69.1, 68.8, 68.4],
    },
    { name: 'nora', type: 'bodyFat', interval: 14, endAge: 7, values: [31.2, 30.8, 30.1, 29.7, 29.2, 28.6] },
    { name: 'nora', type: 'leanMass', interval: 14, endAge: 7, values: [49.3, 49.2, 49.4, 49, 49.1, 49.1] },
    { name: 'nora', type: 'waist', interval: 14, endAge: 7, values: [82, 81.5, 81, 80, 79.5, 79] },
    { name: 'nora', type: 'hips', interval: 21, endAge: 14, values: [103, 102, 101, 100] },
    { name: 'priya', type: 'weight', interval: 7, endAge: 2, values: [56, 56.2, 56.1, 56.6, 56.9, 57, 57.4] },
    { name: 'suki', type: 'waist', interval: 14, endAge: 5, values: [74, 73.5, 72.5, 72] },
    {
        name: 'oskar',
        type: 'weight',
        interval: 7,
        endAge: 3,
        values: [96, 95.1, 95.3, 94.2, 93.6, 93.8, 92.7],
    },
    { name: 'milo', type: 'weight', interval: 14, endAge: 12, values: [81, 80.6, 80.9] },
];

// Oldest first. `deadlineOffset` is in days from today.
const GOALS = [
    { name: 'nora', type: 'measurement', measurementType: 'hips', startValue: 103, targetValue: 100 },
    { name: 'nora', type: 'workoutsPerWeek', targetValue: 4 },
    { name: 'nora', type: 'measurement', measurementType: 'waist', startValue: 82, targetValue: 76 },
    { name: 'nora', type: 'steps', targetValue: 8000 },
    { name: 'nora', type: 'weight', startValue: 72, targetValue: 66, deadlineOffset: 77 },
    { name: 'priya', type: 'weight', startValue: 56, targetValue: 59, deadlineOffset: 120 },
    { name: 'suki', type: 'measurement', measurementType: 'waist', startValue: 74, targetValue: 70 },
    { name: 'oskar', type: 'weight', startValue: 96, targetValue: 200 / 2.2046 },
    { name: 'milo', type: 'weight', startValue: 81, targetValue: 78, deadlineOffset: -5 },
];

const NORA_PHOTOS = [
    { pose: 'front', age: 77, topColor: '#1F74EA' },
    { pose: 'front', age: 56, topColor: '#E2606B', sharedWithCoach: true },
    { pose: 'front', age: 35, topColor: '#1FAE78' },
    { pose: 'front', age: 14, topColor: '#F0A018' },
    { pose: 'front', age: 0, sharedWithCoach: true },
    { pose: 'side', age: 77, topColor: '#1F74EA' },
    { pose: 'side', age: 0 },
    { pose: 'back', age: 0 },
];

const addSeries = async (pool, user, today, { type, interval, endAge, values }) => {
    for (const [index, value] of values.entries()) {
        const age = endAge + (values.length - 1 - index) * interval;
        const date = addDays(today, -age);
        const isFromScale = type === 'bodyFat' || type === 'leanMass' || (type === 'weight' && age === 7);
        await measurementTable.insert(pool, {
            id: randomUUID(),
            userId: user.id,
            type,
            value,
            date,
            createdAt: new Date(addDays(date, age === 0 ? -1 : 0)),
            ...(isFromScale && { source: 'device', provider: 'appleHealth' }),
        });
    }
};

const addPhotos = async (context, user, today) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'matside-demo-'));
    const filePath = path.join(directory, 'photo.jpg');
    for (const { pose, age, topColor, sharedWithCoach } of NORA_PHOTOS) {
        await drawPhoto(filePath, { pose, topColor, girth: roundTo(age / 28, 1) });
        const { key: mediaKey } = await storeMediaFile(context, user.id, filePath);
        await recordPhoto(context, user, {
            id: randomUUID(),
            pose,
            date: addDays(today, -age),
            mediaKey,
            sharedWithCoach,
        });
    }
    await rm(directory, { recursive: true });
};

export const addDemoData = async (context, { users, today }) => {
    for (const series of SERIES) {
        await addSeries(context.pool, users[series.name], today, series);
    }
    for (const { name, deadlineOffset, ...goal } of GOALS) {
        const deadline = deadlineOffset ? addDays(today, deadlineOffset) : null;
        await addGoal(context, users[name], { id: randomUUID(), ...goal, deadline });
    }
    await addPhotos(context, users.nora, today);
};
