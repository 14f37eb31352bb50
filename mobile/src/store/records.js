// The user's own data as the server last reported it: collections, and plain values such as `user`.
import { createNextState, createSelector, createSlice, current, isDraft } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { selectToday } from './environment';
import { applyWrites, collectionsByName } from './features';
import { selectUserId, sessionClosed, sessionOpened } from './session';
import { saveEntries } from './storage';
import { selectWrites } from './writeQueue';

const initialState = {
    user: null,
    ...Object.fromEntries(
        Object.values(collectionsByName).map(({ name, getInitialState }) => [name, getInitialState()]),
    ),
};

const recordsSlice = createSlice({
    name: 'records',
    initialState,
    reducers: {
        recordsReceived: (records, { payload: { values, coveredWrites } }) => {
            // Applied first, so that a change to a record outside the received ranges is kept.
            applyWrites(records, coveredWrites);
            for (const [name, value] of Object.entries(values)) {
                if (collectionsByName[name]) {
                    collectionsByName[name].replaceRange(records, value);
                } else {
                    const storedValue = isDraft(records[name]) ? current(records[name]) : records[name];
                    records[name] = copyWithStructuralSharing(storedValue, value);
                }
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(sessionOpened, (_state, { payload }) => ({ ...initialState, ...payload.records }))
            .addCase(sessionClosed, () => initialState),
});

/** Stores and persists `values`, which has the shape of a snapshot or of a part of one. */
export const receiveRecords =
    (values, coveredWrites = []) =>
    async (dispatch, getState, { services }) => {
        const previousRecords = getState().records;
        dispatch(recordsSlice.actions.recordsReceived({ values, coveredWrites }));
        const today = selectToday(getState());
        const changedEntries = Object.entries(getState().records)
            .filter(([name, value]) => value !== previousRecords[name])
            .map(([name, value]) => [
                name,
                collectionsByName[name]?.getPersistedState(value, today) ?? value,
            ]);
        await saveEntries(
            services.keyValueStore,
            selectUserId(getState()),
            'records',
            Object.fromEntries(changedEntries),
        );
    };

// The last result for each state of the stored records, with the writes that it includes.
const overlaysByRecords = new WeakMap();

/** A write that joins the end of the queue is applied to the last result, so a long queue costs nothing more. */
const overlayWrites = (records, writes) => {
    const appliedWrites = writes.filter(write => write.status !== 'failed');
    const last = overlaysByRecords.get(records);
    const isExtension = last?.writes.every((write, index) => write.payload === appliedWrites[index]?.payload);
    const base = isExtension ? last : { writes: [], result: records };
    const result = createNextState(base.result, draft =>
        applyWrites(draft, appliedWrites.slice(base.writes.length)),
    );
    overlaysByRecords.set(records, { writes: appliedWrites, result });
    return result;
};

/** The stored records with the queued writes applied. Screens read the user's data through this. */
export const selectRecords = createSelector([state => state.records, selectWrites], overlayWrites);

/** Returns selectors for the records of a collection: by id, and as an unordered list. */
export const createCollectionSelectors = ({ name }) => {
    const selectEntities = state => selectRecords(state)[name].entities;
    return {
        selectEntities,
        selectById: (state, id) => selectEntities(state)[id],
        selectAll: createSelector([selectEntities], entities => Object.values(entities)),
    };
};

/** False until the first snapshot of this user has arrived on this phone. */
export const selectHasSnapshot = state => state.records.libraryVersion !== undefined;

export default recordsSlice.reducer;
