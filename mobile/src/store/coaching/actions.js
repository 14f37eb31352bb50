import { v4 as generateUuid } from 'uuid';
import { regenerateConnectCode } from '../../api/me';
import { receiveUser } from '../account/actions';
import { selectUser } from '../account/selectors';
import { selectTimezone, selectToday } from '../environment';
import { addMeasurement } from '../progress/actions';
import { queueWrite } from '../writeActions';

/** The check-in goes to the coach at the time of the tap, however late it syncs. */
export const sendCheckIn =
    (fields, { failedWriteId } = {}) =>
    async (dispatch, getState) => {
        const state = getState();
        const checkIn = {
            ...fields,
            id: generateUuid(),
            connectionId: selectUser(state).coachConnectionId,
            date: selectToday(state),
            timezone: selectTimezone(state),
        };
        await dispatch(queueWrite('createCheckIn', checkIn, { failedWriteId }));
        // The weight of a corrected check-in was queued with its first version.
        if (checkIn.weightKg !== null && !failedWriteId) {
            await dispatch(addMeasurement({ type: 'weight', value: checkIn.weightKg, date: checkIn.date }));
        }
    };

export const replaceConnectCode = () => async dispatch =>
    dispatch(receiveUser(await regenerateConnectCode()));
