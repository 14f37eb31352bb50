// A write is `{ id, sequence, type, payload, createdAt, status, serverErrorCount, error }`.
// Its status is `pending`, `acknowledged` (until a snapshot covers it) or `failed` (rejected by the server).
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { getRecordId } from './features';
import { sessionClosed, sessionOpened } from './session';

const adapter = createEntityAdapter({ sortComparer: (first, second) => first.sequence - second.sequence });

const writeQueueSlice = createSlice({
    name: 'writeQueue',
    initialState: adapter.getInitialState(),
    reducers: {
        writeStored: adapter.setOne,
        writesFound: adapter.addMany,
        writesRemoved: adapter.removeMany,
    },
    extraReducers: builder =>
        builder
            .addCase(sessionOpened, (state, { payload }) => adapter.setAll(state, payload.writes))
            .addCase(sessionClosed, state => adapter.removeAll(state)),
});

export const { writeStored, writesFound, writesRemoved } = writeQueueSlice.actions;

export const { selectAll: selectWrites, selectById: selectWriteById } = adapter.getSelectors(
    state => state.writeQueue,
);

export const selectFailedWrites = createSelector([selectWrites], writes =>
    writes.filter(write => write.status === 'failed'),
);

export const selectUnsentWriteCount = createSelector(
    [selectWrites],
    writes => writes.filter(write => write.status !== 'acknowledged').length,
);

const selectPendingRecordIds = createSelector(
    [selectWrites],
    writes => new Set(writes.filter(write => write.status === 'pending').map(getRecordId)),
);

export const selectIsRecordPending = (state, recordId) => selectPendingRecordIds(state).has(recordId);

export default writeQueueSlice.reducer;
