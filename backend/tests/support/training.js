import { randomUUID } from 'node:crypto';
import { getBody, listItems } from './responses.js';

export const addExercise = (coach, fields) =>
    getBody(
        coach.post('/exercises', { id: randomUUID(), name: 'Back squat', category: 'strength', ...fields }),
    );

/** By default, 3 sets of 10 of a new exercise. */
export const addCoachWorkout = async (coach, fields = {}) => {
    const blocks = fields.blocks ?? [
        { exerciseId: (await addExercise(coach)).id, format: 'sets', sets: 3, reps: 10 },
    ];
    return getBody(coach.post('/workouts', { id: randomUUID(), title: 'Legs & Core', ...fields, blocks }));
};

/** By default, 2 weeks with one workout on days 1, 3 and 5. */
export const addPlan = async (coach, { workout, weeks = 2, dayNumbers = [1, 3, 5], ...fields } = {}) => {
    const { id: workoutId } = workout ?? (await addCoachWorkout(coach));
    const days = Array.from({ length: weeks }, (_, index) => index + 1).flatMap(week =>
        dayNumbers.map(day => ({ week, day, workoutId })),
    );
    return getBody(
        coach.post('/plans', { id: randomUUID(), title: 'Home Strength', weeks, days, ...fields }),
    );
};

export const assignPlan = (coach, client, plan) =>
    getBody(coach.post('/enrollments', { id: randomUUID(), planId: plan.id, userId: client.id }));

export const startPlan = async (coach, client, plan, startDate) => {
    const { id } = await assignPlan(coach, client, plan);
    return getBody(client.post(`/enrollments/${id}/start`, { startDate }));
};

/** Earliest first. */
export const listSchedule = async client => (await listItems(client, '/scheduled-items?limit=200')).reverse();

export const buildLog = fields => ({
    id: randomUUID(),
    startedAt: new Date().toISOString(),
    durationSec: 1200,
    sets: [],
    ...fields,
});

export const addLog = (client, fields) => getBody(client.post('/logs', buildLog(fields)));
