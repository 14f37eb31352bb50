import { v4 as generateUuid } from 'uuid';
import { regenerateConnectCode } from '../../api/me';
import { receiveUser } from '../account/actions';
import { selectUser } from '../account/selectors';
import { selectTimezone, selectToday } from '../environment';
import { queueWrite } from '../writeActions';

/** The check-in goes to the coach at the time of the tap, however late it syncs. */
export const sendCheckIn = (fields, options) => (dispatch, getState) => {
    const state = getState();
    const checkIn = {
        ...fields,
        id: generateUuid(),
        connectionId: selectUser(state).coachConnectionId,
        date: selectToday(state),
        timezone: selectTimezone(state),
    };
    return dispatch(queueWrite('createCheckIn', checkIn, options));
};

export const replaceConnectCode = () => async dispatch =>
    dispatch(receiveUser(await regenerateConnectCode()));
