import { shallowEqual } from 'react-redux';
import { setDeviceValue } from '../deviceValues';
import { synchronize } from '../sync';
import { adoptStoredWrites } from '../writeActions';
import { appendHabitCheck } from './doneAction';
import { PERMISSION_KEY, selectNotificationPermission } from './selectors';

/** Reads the phone's permission into the store. With `shouldAsk`, prompts if the user has not yet decided. */
export const refreshPermission =
    ({ shouldAsk }) =>
    async (dispatch, getState, { services: { pushGateway } }) => {
        let permission = await pushGateway.getPermission();
        if (shouldAsk && permission.status === 'undetermined') {
            permission = await pushGateway.register();
        }
        if (!shallowEqual(permission, selectNotificationPermission(getState()))) {
            await dispatch(setDeviceValue(PERMISSION_KEY, permission));
        }
        return permission;
    };

/** After a refusal, only the phone's settings can allow notifications. */
export const requestNotifications =
    () =>
    (dispatch, getState, { services }) =>
        selectNotificationPermission(getState())?.status === 'denied'
            ? services.pushGateway.openSettings()
            : dispatch(refreshPermission({ shouldAsk: true }));

/** Handles Done on a habit reminder while the app is running. */
export const completeHabitFromReminder =
    data =>
    async (dispatch, _getState, { services }) => {
        await appendHabitCheck(services, data);
        await dispatch(adoptStoredWrites());
        await dispatch(synchronize());
    };
