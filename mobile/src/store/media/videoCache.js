import { addDays } from '@matside/domain/dates';
import { createSelector } from '@reduxjs/toolkit';
import { getMediaLinks } from '../../api/media';
import { selectIsOnline, selectToday } from '../environment';
import { selectUserId } from '../session';
import { selectExercisesById, selectSchedule, selectWorkoutsById } from '../training/selectors';

export const MAX_CACHE_BYTES = 500 * 1024 * 1024;
const PREFETCH_DAY_COUNT = 7;

/** The name includes the user, so that nobody finds another user's download. iOS needs the extension. */
export const getVideoFileName = (userId, mediaKey) => `${userId}_${mediaKey}.mp4`;

/** The videos of the scheduled workouts, earliest first. Yesterday's workout can still be done today. */
export const selectUpcomingVideoKeys = createSelector(
    [selectSchedule, selectWorkoutsById, selectExercisesById, selectToday],
    (schedule, workoutsById, exercisesById, today) => {
        const keys = schedule
            .filter(({ date }) => date >= addDays(today, -1) && date <= addDays(today, PREFETCH_DAY_COUNT))
            .flatMap(item => workoutsById[item.refId] ?? [])
            .flatMap(workout => [...workout.blocks.map(block => exercisesById[block.exerciseId]), workout])
            .map(record => record?.videoKey);
        return [...new Set(keys.filter(Boolean))];
    },
);

/** Removes every cached file that is not named in `keptNames`. */
const pruneCache = async (fileStore, keptNames) => {
    for (const { name } of await fileStore.listCachedFiles()) {
        if (!keptNames.includes(name)) {
            await fileStore.removeCachedFile(name);
        }
    }
};

/** Returns the byte count and URL of each video, without those that the server refuses. */
const describeVideos = async (fileStore, videos) => {
    const cachedFiles = await fileStore.listCachedFiles();
    const describeVideo = async ({ key, name }) => {
        const cachedFile = cachedFiles.find(file => file.name === name);
        try {
            return [cachedFile ?? { name, ...(await getMediaLinks(key)) }];
        } catch (error) {
            if (error.isRetryable) {
                throw error;
            }
            return [];
        }
    };
    return (await Promise.all(videos.map(describeVideo))).flat();
};

/** Earlier videos take precedence; one that does not fit is skipped. */
const pickFittingVideos = videos => {
    const fittingVideos = [];
    let freeByteCount = MAX_CACHE_BYTES;
    for (const video of videos) {
        if (video.byteCount <= freeByteCount) {
            freeByteCount -= video.byteCount;
            fittingVideos.push(video);
        }
    }
    return fittingVideos;
};

const listNames = videos => videos.map(video => video.name);

/** Makes the cache hold the upcoming videos of the signed-in user and nothing else. Rejects if a download fails. */
export const updateVideoCache =
    () =>
    async (_dispatch, getState, { services: { fileStore } }) => {
        const userId = selectUserId(getState());
        const keys = userId ? selectUpcomingVideoKeys(getState()) : [];
        const videos = keys.map(key => ({ key, name: getVideoFileName(userId, key) }));
        await pruneCache(fileStore, listNames(videos));
        if (videos.length === 0 || !selectIsOnline(getState())) {
            return;
        }
        const fittingVideos = pickFittingVideos(await describeVideos(fileStore, videos));
        await pruneCache(fileStore, listNames(fittingVideos));
        for (const { name, url } of fittingVideos) {
            if (url && selectUserId(getState()) === userId) {
                await fileStore.downloadToCache(name, url);
            }
        }
    };
