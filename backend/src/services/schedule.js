import {
    checkScheduleDate,
    getUnloggedStatus,
    MISSED_AFTER_MILLISECONDS,
    validateActivity,
} from '@matside/domain/schedule';
import { toLocalDateTime, toTimestamp } from '@matside/domain/timezones';
import { assertValid, createConflictError } from '../errors.js';
import { lockUsers, withTransaction, withUserTransaction } from '../models/database.js';
import { enrollmentTable, refreshEnrollmentStatuses } from '../models/enrollments.js';
import { hasLogForItem } from '../models/logs.js';
import {
    listPendingItems,
    listUserIdsWithOverdueItems,
    markItemsMissed,
    saveItems,
    scheduledItemTable,
} from '../models/scheduledItems.js';
import { getAccessibleRecord, getSubject } from './access.js';
import { createNotifications } from './notifications.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

// A user's writes wait while the job that marks missed items holds their lock.
const MAX_LOCKED_USER_COUNT = 100;

const getDueFields = (item, user) => ({
    dueAt: new Date(toTimestamp(item, user.timezone)),
    reminderMinutes: user.reminderMinutes,
});

const listEnrollmentIds = items => [...new Set(items.map(item => item.enrollmentId))];

/** Stores changed items with their due times, and updates the status of their enrollments. */
export const storeItems = async (database, user, items) => {
    await saveItems(
        database,
        user.id,
        items.map(item => ({ ...item, ...getDueFields(item, user) })),
    );
    await refreshEnrollmentStatuses(database, listEnrollmentIds(items));
};

/** Applies a changed zone, reminder lead time or preferred time. An item moved to another time keeps it. */
export const rescheduleItems = async (database, previousUser, user) => {
    const usesPreferredTime = item =>
        item.kind === 'workout' && item.time === previousUser.preferredWorkoutTime;
    const items = await listPendingItems(database, user.id);
    await storeItems(
        database,
        user,
        items.map(item => (usesPreferredTime(item) ? { ...item, time: user.preferredWorkoutTime } : item)),
    );
};

/** Stores `item` with the status that follows from its logs, its due time and its enrollment. */
export const storeItemWithStatus = async (database, { clock }, user, item) => {
    const enrollment = item.enrollmentId && (await enrollmentTable.find(database, item.enrollmentId));
    const conditions = { now: clock.now(), timezone: user.timezone, isPaused: Boolean(enrollment?.pausedOn) };
    const status = (await hasLogForItem(database, item)) ? 'done' : getUnloggedStatus(item, conditions);
    await storeItems(database, user, [{ ...item, status }]);
};

export const scheduleActivity = async (context, caller, { userId, ...input }) => {
    const user = await getSubject(context.pool, caller, userId);
    const localDateTime = input.dueAt && toLocalDateTime(input.dueAt, user.timezone);
    const activity = { time: user.preferredWorkoutTime, ...localDateTime, ...input };
    assertValid(validateActivity(activity, getToday(context, user)), activity);
    const item = await withUserTransaction(context.pool, user.id, async database => {
        const { record, isNew } = await insertOnce(database, scheduledItemTable, {
            ...activity,
            ...getDueFields(activity, user),
            userId: user.id,
            kind: 'activity',
            refId: activity.id,
            title: activity.title.trim(),
        });
        if (isNew && user.id !== caller.id) {
            await createNotifications(database, [
                {
                    userId: user.id,
                    kind: 'activityScheduled',
                    subjectId: record.id,
                    subjectTitle: record.title,
                    text: record.notes,
                },
            ]);
        }
        return record;
    });
    notifyParticipants(context, caller, user);
    return item;
};

/** Runs `changeItem(database, user, item)` in the transaction of the item's user, and returns the item. */
const withItem = async (context, caller, id, changeItem) => {
    const { userId } = await getAccessibleRecord(context.pool, caller, scheduledItemTable, id);
    const user = await getSubject(context.pool, caller, userId);
    const changedItem = await withUserTransaction(context.pool, userId, async database => {
        await changeItem(database, user, await getAccessibleRecord(database, caller, scheduledItemTable, id));
        return scheduledItemTable.find(database, id);
    });
    notifyParticipants(context, caller, user);
    return changedItem;
};

/** Moves any item, and edits the details of an activity. */
export const changeScheduledItem = (context, caller, id, { date, time, ...details }) =>
    withItem(context, caller, id, async (database, user, storedItem) => {
        const today = getToday(context, user);
        const item = { ...storedItem, date, time: time ?? storedItem.time, isSkipped: false };
        assertValid({ date: checkScheduleDate(date, today) }, item);
        if (item.kind === 'activity') {
            Object.assign(item, details);
            assertValid(validateActivity(item, today), item);
            await scheduledItemTable.update(database, item, details);
        }
        await storeItemWithStatus(database, context, user, item);
    });

export const skipItem = (context, caller, id) =>
    withItem(context, caller, id, (database, user, item) =>
        storeItemWithStatus(database, context, user, { ...item, isSkipped: item.status !== 'done' }),
    );

export const removeActivity = async (context, caller, id) => {
    if (!(await scheduledItemTable.find(context.pool, id))) {
        return;
    }
    await withItem(context, caller, id, async (database, _user, item) => {
        if (item.kind !== 'activity') {
            const detail = `Scheduled item ${id} has kind=${item.kind}`;
            throw createConflictError('not_an_activity', detail, 'A plan’s workout can be moved or skipped.');
        }
        await scheduledItemTable.remove(database, item);
    });
};

export const markOverdueItemsMissed = async ({ pool, clock }) => {
    const dueBefore = new Date(clock.now() - MISSED_AFTER_MILLISECONDS);
    const userIds = await listUserIdsWithOverdueItems(pool, dueBefore);
    for (let offset = 0; offset < userIds.length; offset += MAX_LOCKED_USER_COUNT) {
        const batchIds = userIds.slice(offset, offset + MAX_LOCKED_USER_COUNT);
        await withTransaction(pool, async database => {
            await lockUsers(database, batchIds);
            const items = await markItemsMissed(database, batchIds, dueBefore);
            await refreshEnrollmentStatuses(database, listEnrollmentIds(items));
        });
    }
};
