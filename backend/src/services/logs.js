import { validateLog } from '@matside/domain/logs';
import { toLocalDate } from '@matside/domain/timezones';
import { validateEach } from '@matside/domain/validation';
import { assertValid } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { exerciseTable, workoutTable } from '../models/library.js';
import { logTable } from '../models/logs.js';
import { scheduledItemTable } from '../models/scheduledItems.js';
import { getOwnRecord } from './access.js';
import { refreshGoals } from './goals.js';
import { notifyCoachOfBests } from './notifications.js';
import { addLogToBests, recomputeBests, replaceLogInBests } from './personalBests.js';
import { insertOnce, notifyParticipants } from './records.js';
import { storeItemWithStatus } from './schedule.js';

/** A set that carries its recorded name needs no lookup, so a reference that has since gone is accepted. */
const completeSets = async (database, user, sets) => {
    const unnamedIds = sets.filter(set => !set.exerciseName).map(set => set.exerciseId);
    const exercises =
        unnamedIds.length > 0 ? await exerciseTable.listVisibleByIds(database, user, unnamedIds) : [];
    const completedSets = sets.map(set => ({
        ...set,
        exerciseName: set.exerciseName || exercises.find(exercise => exercise.id === set.exerciseId)?.name,
        reps: set.reps ?? 0,
        weightKg: set.weightKg ?? null,
        seconds: set.seconds ?? null,
    }));
    const checkSet = set => ({ exerciseId: !set.exerciseName && 'Choose an exercise from the library' });
    assertValid(validateEach('sets', completedSets, checkSet), { sets });
    return completedSets;
};

const getDefaultTitle = async (database, user, workoutId) => {
    const [workout] = await workoutTable.listVisibleByIds(database, user, [workoutId]);
    return workout?.title ?? 'Workout';
};

const prepareLog = async ({ pool, clock }, user, input) => {
    assertValid(validateLog(input, { now: clock.now(), units: user.units }), input);
    return {
        ...input,
        userId: user.id,
        title: input.title?.trim() || (await getDefaultTitle(pool, user, input.workoutId)),
        date: toLocalDate(input.startedAt, input.timezone ?? user.timezone),
        sets: await completeSets(pool, user, input.sets),
    };
};

const refreshScheduleAndGoals = async (database, context, user, log) => {
    const item = log.scheduledItemId && (await scheduledItemTable.find(database, log.scheduledItemId));
    if (item?.userId === user.id) {
        await storeItemWithStatus(database, context, user, item);
    }
    await refreshGoals(database, context, user);
};

export const recordLog = async (context, user, input) => {
    const fields = await prepareLog(context, user, input);
    const log = await withUserTransaction(context.pool, user.id, async database => {
        const { record, isNew } = await insertOnce(database, logTable, fields);
        if (isNew) {
            await notifyCoachOfBests(database, user, await addLogToBests(database, record));
            await refreshScheduleAndGoals(database, context, user, record);
        }
        return record;
    });
    notifyParticipants(context, user, user);
    return log;
};

/** A log keeps its date while `startedAt` is the same. */
export const reviseLog = async (context, user, id, input) => {
    const fields = await prepareLog(context, user, input);
    const revisedLog = await withUserTransaction(context.pool, user.id, async database => {
        const previousLog = await getOwnRecord(database, user, logTable, id);
        const isSameStart = previousLog.startedAt.getTime() === Date.parse(input.startedAt);
        const log = await logTable.update(database, previousLog, {
            ...fields,
            title: input.title ? fields.title : previousLog.title,
            date: isSameStart ? previousLog.date : fields.date,
        });
        await replaceLogInBests(database, previousLog, log);
        await refreshGoals(database, context, user);
        return log;
    });
    notifyParticipants(context, user, user);
    return revisedLog;
};

export const removeLog = async (context, user, id) => {
    await withUserTransaction(context.pool, user.id, async database => {
        const log = await logTable.remove(database, { id, userId: user.id });
        if (log) {
            await recomputeBests(database, log);
            await refreshScheduleAndGoals(database, context, user, log);
        }
    });
    notifyParticipants(context, user, user);
};
