import { toLocalDate } from '@matside/domain/timezones';
import { selectDeviceValue, setDeviceValue } from './deviceValues';
import { environmentChanged } from './environment';

// Smaller differences are within the delay of the request that measured them.
const MIN_OFFSET_CHANGE_MILLISECONDS = 20_000;

const selectClockOffset = state => selectDeviceValue(state, 'clockOffset') ?? 0;

/** Returns epoch milliseconds, corrected by the measured offset from the server's clock. */
export const getCurrentTime =
    () =>
    (_dispatch, getState, { services }) =>
        services.clock.now() + selectClockOffset(getState());

export const refreshToday =
    () =>
    (dispatch, getState, { services }) => {
        const timezone = services.clock.getTimezone();
        const today = toLocalDate(dispatch(getCurrentTime()), timezone);
        const { environment } = getState();
        if (today !== environment.today || timezone !== environment.timezone) {
            dispatch(environmentChanged({ today, timezone }));
        }
    };

export const measureClockOffset =
    serverTime =>
    async (dispatch, getState, { services }) => {
        const offset = Date.parse(serverTime) - services.clock.now();
        if (Math.abs(offset - selectClockOffset(getState())) >= MIN_OFFSET_CHANGE_MILLISECONDS) {
            await dispatch(setDeviceValue('clockOffset', offset));
            dispatch(refreshToday());
        }
    };
