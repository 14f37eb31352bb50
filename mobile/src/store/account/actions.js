import { completeOnboarding } from '../../api/me';
import { selectTimezone } from '../environment';
import { receiveRecords } from '../records';
import { requestSnapshot } from '../sync';
import { queueWrite } from '../writeActions';

export const changeProfile = changes => queueWrite('patchProfile', changes);

/** Stores the User that a direct request returned. A new role or coach changes the rest of the snapshot. */
export const receiveUser = user => async dispatch => {
    await dispatch(receiveRecords({ user }));
    dispatch(requestSnapshot());
};

export const finishOnboarding = profile => async (dispatch, getState) => {
    const user = await completeOnboarding({ ...profile, timezone: selectTimezone(getState()) });
    await dispatch(receiveUser(user));
};
