import { createSlice } from '@reduxjs/toolkit';

const environmentSlice = createSlice({
    name: 'environment',
    initialState: { isOnline: true, today: null, timezone: null, hasSyncFailed: false, coveredWriteCount: 0 },
    reducers: {
        environmentChanged: (state, { payload }) => {
            Object.assign(state, payload);
        },
        writesCovered: (state, { payload: writeCount }) => {
            state.coveredWriteCount += writeCount;
        },
    },
});

export const { environmentChanged, writesCovered } = environmentSlice.actions;

export const selectIsOnline = state => state.environment.isOnline;
export const selectHasSyncFailed = state => state.environment.hasSyncFailed;

/** The current `YYYY-MM-DD` date in the phone's time zone. */
export const selectToday = state => state.environment.today;
export const selectTimezone = state => state.environment.timezone;

export default environmentSlice.reducer;
