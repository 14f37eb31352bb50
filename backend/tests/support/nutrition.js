import { randomUUID } from 'node:crypto';
import { addDays } from '@matside/domain/dates';
import { getBody } from './responses.js';

export const buildMeal = fields => ({
    id: randomUUID(),
    date: '2026-06-09',
    mealType: 'lunch',
    name: 'Lentil soup',
    portion: '1 bowl',
    kcal: 310,
    proteinG: 18,
    carbsG: 45,
    fatG: 6,
    ...fields,
});

export const addMeal = (client, fields) => getBody(client.post('/meals', buildMeal(fields)));

export const addHabit = (user, fields) =>
    getBody(user.post('/habits', { id: randomUUID(), title: 'Morning walk', ...fields }));

export const checkHabit = (client, habit, date, fields) =>
    getBody(client.post('/habit-checks', { habitId: habit.id, date, count: habit.target, ...fields }));

/** Meets `habit` on the `dayCount` days that end on `endDate`. */
export const checkHabitDays = async (client, habit, endDate, dayCount) => {
    for (let offset = 1 - dayCount; offset <= 0; offset++) {
        await checkHabit(client, habit, addDays(endDate, offset));
    }
};
