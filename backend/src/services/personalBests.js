import { listPerformances, replayPerformances } from '@matside/domain/personalBests';
import { deleteOtherBestBadges, saveBestBadges } from '../models/badges.js';
import { hasLaterPerformance, listAllPerformances, replacePerformances } from '../models/performances.js';
import { listBests, replaceBests } from '../models/personalBests.js';

const listExerciseIds = (...logs) => [...new Set(logs.flatMap(log => log.sets.map(set => set.exerciseId)))];

const storeReplay = async (database, userId, exerciseIds, { bests, badges }) => {
    await replaceBests(database, userId, exerciseIds, bests);
    return saveBestBadges(database, userId, badges);
};

/** Replays the whole history of the exercises in `logs`, and returns their badges. */
export const recomputeBests = async (database, ...logs) => {
    const { userId } = logs[0];
    const exerciseIds = listExerciseIds(...logs);
    const replay = replayPerformances([], await listAllPerformances(database, userId, exerciseIds));
    const badges = await storeReplay(database, userId, exerciseIds, replay);
    await deleteOtherBestBadges(
        database,
        userId,
        exerciseIds,
        badges.map(badge => badge.id),
    );
    return badges;
};

/** Updates bests for a new log and returns the badges that it earns. Only a backdated log replays history. */
export const addLogToBests = async (database, log) => {
    const performances = listPerformances(log);
    const exerciseIds = listExerciseIds(log);
    await replacePerformances(database, log, performances);
    if (await hasLaterPerformance(database, log, exerciseIds)) {
        return (await recomputeBests(database, log)).filter(badge => badge.logId === log.id);
    }
    const replay = replayPerformances(await listBests(database, log.userId, exerciseIds), performances);
    return storeReplay(database, log.userId, exerciseIds, replay);
};

export const replaceLogInBests = async (database, previousLog, log) => {
    await replacePerformances(database, log, listPerformances(log));
    await recomputeBests(database, previousLog, log);
};
