import { listExercises, listPlans, listWorkouts } from '../api/library';
import { getSnapshot } from '../api/me';
import { writesCovered } from './environment';
import { receiveRecords } from './records';
import { selectUserId } from './session';
import { measureClockOffset } from './time';
import { removeWrites } from './writeActions';
import { selectWrites } from './writeQueue';

const fetchLibrary = async () => {
    const [exercises, workouts, plans] = await Promise.all([listExercises(), listWorkouts(), listPlans()]);
    return { exercises: { items: exercises }, workouts: { items: workouts }, plans: { items: plans } };
};

const selectAcknowledgedWrites = state =>
    selectWrites(state).filter(write => write.status === 'acknowledged');

/** Replaces the stored records with the server's, and drops the writes that the response covers. */
export const loadSnapshot = () => async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const coveredWrites = selectAcknowledgedWrites(getState());
    const { serverTime, ...snapshot } = await getSnapshot();
    if (selectUserId(getState()) === userId) {
        await dispatch(measureClockOffset(serverTime));
    }
    const library = snapshot.libraryVersion === getState().records.libraryVersion ? {} : await fetchLibrary();
    if (selectUserId(getState()) === userId) {
        dispatch(writesCovered(coveredWrites.length));
        await dispatch(receiveRecords({ ...snapshot, ...library }, coveredWrites));
        await dispatch(removeWrites(coveredWrites));
    }
};

/** Loads history that the snapshot leaves out into `collection`. An empty `range` loads all of it. */
export const loadRange = (collection, range) => async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { coveredWriteCount } = getState().environment;
    const items = await collection.fetchRange(range);
    if (selectUserId(getState()) !== userId) {
        return;
    }
    // A write left the queue meanwhile, and the response may predate it.
    if (getState().environment.coveredWriteCount !== coveredWriteCount) {
        await dispatch(loadRange(collection, range));
    } else {
        await dispatch(receiveRecords({ [collection.name]: { items, ...range } }));
    }
};
