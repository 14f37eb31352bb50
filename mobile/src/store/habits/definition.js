import { addDays } from '@matside/domain/dates';
import { changeHabitTarget, isCheckMet } from '@matside/domain/habits';
import { evaluateRuns, updateRuns } from '@matside/domain/streaks';
import { toLocalDate } from '@matside/domain/timezones';
import { createHabit, deleteHabit, listHabitChecks, setHabitCheck, updateHabit } from '../../api/habits';
import { defineCollection } from '../defineCollection';
import { badges } from '../training/collections';

export const getCheckId = ({ habitId, date }) => `${habitId}:${date}`;

export const habits = defineCollection({ name: 'habits' });

const checkCollection = defineCollection({
    name: 'habitChecks',
    selectId: getCheckId,
    fetchRange: listHabitChecks,
});

const expandCounts = ({ from, countsByHabitId }) =>
    Object.entries(countsByHabitId).flatMap(([habitId, counts]) =>
        counts.flatMap((count, index) => (count > 0 ? { habitId, date: addDays(from, index), count } : [])),
    );

/** A loaded range lists its checks as `items`; the snapshot has one array of counts for each habit instead. */
export const habitChecks = {
    ...checkCollection,
    replaceRange: (records, range) =>
        checkCollection.replaceRange(records, { ...range, items: range.items ?? expandCounts(range) }),
};

export const collections = [habits, habitChecks];

const NEW_HABIT_FIELDS = {
    assignedBy: null,
    assignedByName: null,
    isArchived: false,
    previousTargets: [],
    recentRuns: [],
    longestStreak: 0,
    earnedBadgeDays: 0,
};

/** Updates the habit's runs and awards its badges as the server will, which corrects both in the next snapshot. */
const applyCheckToStreaks = (records, check, { earnedAt, timezone }) => {
    const habit = habits.find(records, check.habitId);
    const recentRuns = updateRuns(habit.recentRuns, check.date, isCheckMet(habit, check));
    const { newBadges, earnedBadgeDays, longestStreak } = evaluateRuns(habit, recentRuns);
    for (const { kind } of newBadges) {
        const date = toLocalDate(earnedAt, timezone);
        badges.set(records, {
            id: `${kind}:${habit.id}`,
            kind,
            refId: habit.id,
            title: habit.title,
            earnedAt,
            date,
        });
    }
    habits.update(records, habit.id, {
        recentRuns,
        earnedBadgeDays,
        longestStreak: Math.max(habit.longestStreak, longestStreak),
    });
};

const applyCheck = (records, { habitId, date, count, updatedAt, timezone }) => {
    if (habits.find(records, habitId)) {
        const check = { habitId, date, count };
        habitChecks.set(records, check);
        applyCheckToStreaks(records, check, { earnedAt: updatedAt, timezone });
    }
};

const applyChanges = (records, { id, changes: { effectiveDate, timezone, ...fields } }, write) => {
    const habit = habits.find(records, id);
    if (!habit) {
        return;
    }
    const targetFields = changeHabitTarget(habit, fields.target ?? habit.target, effectiveDate);
    habits.update(records, id, { ...fields, ...targetFields });
    const check = habitChecks.find(records, getCheckId({ habitId: id, date: effectiveDate }));
    if (check) {
        applyCheckToStreaks(records, check, { earnedAt: new Date(write.createdAt).toISOString(), timezone });
    }
};

export const writeTypes = {
    createHabit: {
        isCreate: true,
        send: createHabit,
        apply: (records, habit) => {
            if (!habits.find(records, habit.id)) {
                habits.set(records, { ...NEW_HABIT_FIELDS, ...habit });
            }
        },
        describe: ({ title }) => title,
    },
    updateHabit: {
        send: updateHabit,
        apply: applyChanges,
        describe: ({ title }) => `Changes to ${title}`,
    },
    deleteHabit: {
        send: deleteHabit,
        apply: (records, { id }) => {
            habits.remove(records, id);
            habitChecks.removeWhere(records, check => check.habitId === id);
        },
        describe: ({ title }) => `Delete ${title}`,
    },
    setHabitCheck: {
        send: setHabitCheck,
        apply: applyCheck,
        getRecordId: getCheckId,
        getDependencyIds: ({ habitId }) => [habitId],
        describe: ({ title }) => `Check for ${title}`,
    },
};
