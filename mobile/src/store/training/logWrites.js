// The phone holds part of the history only. It estimates bests from that, and the next snapshot corrects them.
import { applyPerformance, listPerformances } from '@matside/domain/personalBests';
import { getUnloggedStatus } from '@matside/domain/schedule';
import { createLog, deleteLog, updateLog } from '../../api/logs';
import { badges, lastPerformances, logs, personalBests } from './collections';
import { changeItem } from './itemChanges';

const BEST_METRICS = ['maxWeight', 'maxReps', 'maxSeconds'];

const listBests = (records, exerciseId) =>
    BEST_METRICS.map(metric => personalBests.find(records, `${exerciseId}:${metric}`)).filter(Boolean);

const addPerformance = (records, performance) => {
    const { bests, badge } = applyPerformance(listBests(records, performance.exerciseId), performance);
    personalBests.setMany(
        records,
        bests.filter(best => best.logId === performance.logId),
    );
    if (badge) {
        badges.set(records, badge);
    }
    if (!(lastPerformances.find(records, performance.exerciseId)?.startedAt > performance.startedAt)) {
        lastPerformances.set(records, performance);
    }
};

const listStoredPerformances = (records, exerciseId) =>
    logs
        .list(records)
        .filter(log => log.sets.some(set => set.exerciseId === exerciseId))
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
        .flatMap(listPerformances)
        .filter(performance => performance.exerciseId === exerciseId);

/** Takes back what a log, which is no longer in `records`, did to the bests of one exercise. */
const removePerformance = (records, { logId, exerciseId }) => {
    for (const best of listBests(records, exerciseId).filter(candidate => candidate.logId === logId)) {
        if (best.previous) {
            personalBests.set(records, { ...best, ...best.previous, logId: null, previous: null });
        } else {
            personalBests.remove(records, `${exerciseId}:${best.metric}`);
        }
    }
    badges.remove(records, `personalBest:${exerciseId}:${logId}`);
    if (lastPerformances.find(records, exerciseId)?.logId === logId) {
        lastPerformances.remove(records, exerciseId);
    }
    listStoredPerformances(records, exerciseId).forEach(performance => addPerformance(records, performance));
};

const removeLog = (records, id) => {
    const log = logs.find(records, id);
    if (log) {
        const performances = listPerformances(log);
        logs.remove(records, id);
        performances.forEach(performance => removePerformance(records, performance));
    }
};

const haveSameResults = (log, otherLog) =>
    JSON.stringify(listPerformances(log)) === JSON.stringify(listPerformances(otherLog));

const applyLog = (records, log) => {
    const storedLog = logs.find(records, log.id);
    if (!storedLog || !haveSameResults(storedLog, log)) {
        removeLog(records, log.id);
        listPerformances(log).forEach(performance => addPerformance(records, performance));
    }
    logs.set(records, log);
    changeItem(records, log.scheduledItemId, () => ({ status: 'done' }));
};

// The payload of a create or an update is the whole log, with its local `date` and its `timezone`.
export const logWriteTypes = {
    createLog: {
        isCreate: true,
        send: createLog,
        apply: applyLog,
        describe: ({ title }) => title,
        correctionScreen: 'LogForm',
    },
    updateLog: {
        send: updateLog,
        apply: applyLog,
        describe: ({ title }) => `Changes to ${title}`,
        correctionScreen: 'LogForm',
    },
    deleteLog: {
        send: deleteLog,
        apply: (records, { id, scheduledItemId }, write) => {
            removeLog(records, id);
            const conditions = {
                now: write.createdAt,
                timezone: records.user?.timezone ?? 'UTC',
                isPaused: false,
            };
            changeItem(records, scheduledItemId, item => ({ status: getUnloggedStatus(item, conditions) }));
        },
        describe: ({ title }) => `Delete ${title}`,
    },
};
