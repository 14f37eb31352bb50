// Values that belong to the user on this phone only, such as the theme and the workout in progress.
import { createSlice } from '@reduxjs/toolkit';
import { selectUserId, sessionClosed, sessionOpened } from './session';
import { saveEntries } from './storage';

const deviceValuesSlice = createSlice({
    name: 'deviceValues',
    initialState: {},
    reducers: {
        deviceValueChanged: (state, { payload }) => {
            state[payload.key] = payload.value;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(sessionOpened, (_state, { payload }) => payload.deviceValues)
            .addCase(sessionClosed, () => ({})),
});

export const selectDeviceValue = (state, key) => state.deviceValues[key];

/** Updates the store at once, and resolves when the value is persisted. */
export const setDeviceValue =
    (key, value) =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        if (userId) {
            dispatch(deviceValuesSlice.actions.deviceValueChanged({ key, value }));
            await saveEntries(services.keyValueStore, userId, 'deviceValues', { [key]: value });
        }
    };

export default deviceValuesSlice.reducer;
