import {
    changeHabitTarget,
    MAX_HABIT_COUNT,
    validateHabit,
    validateHabitCheck,
} from '@matside/domain/habits';
import { toLocalDate } from '@matside/domain/timezones';
import { checkPastDate } from '@matside/domain/validation';
import { assertFound, assertValid, createConflictError } from '../errors.js';
import { lockUsers, withTransaction, withUserTransaction } from '../models/database.js';
import {
    countHabits,
    findHabitCheck,
    habitTable,
    listActiveHabitsByTitle,
    saveHabitCheck,
} from '../models/habits.js';
import { getAccessibleRecord, getClientConnections, getOwnRecord, getSubject } from './access.js';
import { createNotifications } from './notifications.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';
import { addCurrentStreak, refreshStreaks } from './streaks.js';

export const listUserHabits = async (context, caller, { userId, limit, cursor }) => {
    const user = await getSubject(context.pool, caller, userId);
    const page = await habitTable.listPage(context.pool, user.id, { limit, cursor });
    const today = getToday(context, user);
    return { ...page, items: page.items.map(habit => addCurrentStreak(habit, today)) };
};

const insertHabit = async (database, context, caller, fields) => {
    const user = await getSubject(database, caller, fields.userId);
    const { record, isNew } = await insertOnce(database, habitTable, {
        ...fields,
        title: fields.title.trim(),
        assignedBy: user.id === caller.id ? null : caller.id,
    });
    if (isNew && (await countHabits(database, user.id)) > MAX_HABIT_COUNT) {
        throw createConflictError(
            'too_many_habits',
            `userId=${user.id} already has the limit of ${MAX_HABIT_COUNT} habits`,
            `${user.id === caller.id ? 'You have' : `${user.displayName} has`} ${MAX_HABIT_COUNT} habits already. Deleting an archived one makes room.`,
        );
    }
    if (isNew && record.assignedBy) {
        await createNotifications(database, [
            { userId: user.id, kind: 'habitAssigned', subjectId: record.id, subjectTitle: record.title },
        ]);
    }
    return addCurrentStreak(record, getToday(context, user));
};

export const addHabit = async (context, caller, input) => {
    const user = await getSubject(context.pool, caller, input.userId);
    assertValid(validateHabit(input), input);
    const habit = await withUserTransaction(context.pool, user.id, database =>
        insertHabit(database, context, caller, { ...input, userId: user.id }),
    );
    notifyParticipants(context, caller, user);
    return habit;
};

/** Leaves out each client who has another active habit with this title. */
export const assignHabits = async (context, coach, { assignments, ...fields }) => {
    const clientIds = assignments.map(assignment => assignment.userId);
    await getClientConnections(context.pool, coach, clientIds);
    assertValid(validateHabit(fields), fields);
    const habits = await withTransaction(context.pool, async database => {
        await lockUsers(database, clientIds);
        const sameTitleHabits = await listActiveHabitsByTitle(database, clientIds, fields.title.trim());
        const isDuplicate = ({ id, userId }) =>
            sameTitleHabits.some(habit => habit.userId === userId && habit.id !== id);
        const insertedHabits = [];
        for (const assignment of assignments.filter(candidate => !isDuplicate(candidate))) {
            insertedHabits.push(await insertHabit(database, context, coach, { ...fields, ...assignment }));
        }
        return insertedHabits;
    });
    context.realtime.markSnapshotStale(clientIds);
    return habits;
};

export const reviseHabit = async (context, caller, id, input) => {
    const { userId } = await getAccessibleRecord(context.pool, caller, habitTable, id);
    const user = await getSubject(context.pool, caller, userId);
    const today = getToday(context, user, input.timezone);
    const { effectiveDate = today } = input;
    const habit = await withUserTransaction(context.pool, userId, async database => {
        const storedHabit = assertFound(await habitTable.find(database, id), 'Habit', id);
        const { title, target } = { ...storedHabit, ...input };
        assertValid(
            { ...validateHabit({ title, target }), effectiveDate: checkPastDate(effectiveDate, today) },
            input,
        );
        const changedHabit = await habitTable.update(database, storedHabit, {
            ...input,
            title: title.trim(),
            ...changeHabitTarget(storedHabit, target, effectiveDate),
        });
        return refreshStreaks(database, changedHabit, {
            earnedAt: new Date(context.clock.now()),
            date: today,
        });
    });
    notifyParticipants(context, caller, user);
    return addCurrentStreak(habit, today);
};

export const removeHabit = async (context, user, id) => {
    await withUserTransaction(context.pool, user.id, database =>
        habitTable.remove(database, { id, userId: user.id }),
    );
    notifyParticipants(context, user, user);
};

export const recordHabitCheck = async (context, user, input) => {
    const now = context.clock.now();
    const { timezone = user.timezone, updatedAt = new Date(now) } = input;
    const fields = { ...input, userId: user.id, updatedAt };
    assertValid(validateHabitCheck(fields, { today: toLocalDate(now, timezone), now }), input);
    const check = await withUserTransaction(context.pool, user.id, async database => {
        const habit = await getOwnRecord(database, user, habitTable, input.habitId);
        const savedCheck = await saveHabitCheck(database, fields);
        if (!savedCheck) {
            return findHabitCheck(database, fields);
        }
        await refreshStreaks(database, habit, {
            earnedAt: updatedAt,
            date: toLocalDate(updatedAt, timezone),
        });
        return savedCheck;
    });
    notifyParticipants(context, user, user);
    return check;
};
