import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
    name: 'session',
    initialState: { status: 'starting', userId: null, hasExpired: false },
    reducers: {
        // The payload also carries the user's stored data, which the other slices take.
        sessionOpened: (_state, { payload }) => ({
            status: 'signedIn',
            userId: payload.userId,
            hasExpired: false,
        }),
        sessionClosed: (_state, { payload }) => ({
            status: 'signedOut',
            userId: null,
            hasExpired: payload.hasExpired,
        }),
    },
});

export const { sessionOpened, sessionClosed } = sessionSlice.actions;

export const selectSession = state => state.session;
export const selectUserId = state => state.session.userId;

export default sessionSlice.reducer;
