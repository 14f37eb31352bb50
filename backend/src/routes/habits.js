import { habitCheckTable } from '../models/habits.js';
import {
    addHabit,
    assignHabits,
    listUserHabits,
    recordHabitCheck,
    removeHabit,
    reviseHabit,
} from '../services/habits.js';
import { listRecords } from '../services/records.js';

export const listHabits = async ({ context, user, query }, response) => {
    response.json(await listUserHabits(context, user, query));
};

export const createHabit = async ({ context, user, body }, response) => {
    response.status(201).json(await addHabit(context, user, body));
};

export const createHabitAssignments = async ({ context, user, body }, response) => {
    response.status(201).json({ items: await assignHabits(context, user, body) });
};

export const updateHabit = async ({ context, user, params, body }, response) => {
    response.json(await reviseHabit(context, user, params.id, body));
};

export const deleteHabit = async ({ context, user, params }, response) => {
    await removeHabit(context, user, params.id);
    response.status(204).end();
};

export const listHabitChecks = async ({ context, user, query }, response) => {
    response.json(await listRecords(context, user, habitCheckTable, query));
};

export const setHabitCheck = async ({ context, user, body }, response) => {
    response.status(201).json(await recordHabitCheck(context, user, body));
};
