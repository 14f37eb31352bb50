// Each takes values that the domain has accepted. With `failedWriteId`, it corrects that rejected write.
import { ACTIVE_GOAL_FIELDS } from '@matside/domain/goals';
import { v4 as generateUuid } from 'uuid';
import { selectUser } from '../account/selectors';
import { setDeviceValue } from '../deviceValues';
import { selectTimezone } from '../environment';
import { getCurrentTime } from '../time';
import { discardWrite, queueWrite } from '../writeActions';
import { selectWrites } from '../writeQueue';

export const showMeasurementType = type => setDeviceValue('measurementType', type);

export const showPose = pose => setDeviceValue('photoPose', pose);

const queueDatedWrite = (type, payload, options) => (dispatch, getState) =>
    dispatch(queueWrite(type, { ...payload, timezone: selectTimezone(getState()) }, options));

const queueCreate = (type, fields, options) => dispatch => {
    const createdAt = new Date(dispatch(getCurrentTime())).toISOString();
    return dispatch(queueDatedWrite(type, { id: generateUuid(), createdAt, ...fields }, options));
};

export const addMeasurement = (fields, options) =>
    queueCreate('createMeasurement', { ...fields, source: 'manual', provider: null }, options);

export const changeMeasurement = ({ id, type, value, date }, options) =>
    queueDatedWrite('updateMeasurement', { id, type, value, date }, options);

export const removeMeasurement = ({ id, type, date }) => queueWrite('deleteMeasurement', { id, type, date });

export const addGoal = (fields, options) =>
    queueCreate('createGoal', { ...fields, ...ACTIVE_GOAL_FIELDS }, options);

export const changeGoal = (goal, options) => queueWrite('replaceGoal', goal, options);

export const removeGoal = goal => queueWrite('deleteGoal', goal);

/** Sharing applies to the coach of this moment, even if the write is sent after a change of coach. */
const buildSharingFields = (state, isShared) => {
    const coachConnectionId = isShared ? selectUser(state).coachConnectionId : null;
    return { sharedWithCoach: Boolean(coachConnectionId), coachConnectionId };
};

/** `file` is a picked file or, in a correction, the one that the rejected write has stored. */
export const addPhoto =
    ({ file, isShared, ...fields }, options = {}) =>
    async (dispatch, getState, { services }) => {
        const sharingFields = buildSharingFields(getState(), isShared);
        const storedFile = options.failedWriteId ? file : await services.fileStore.persist(file);
        await dispatch(
            queueCreate('createPhoto', { ...fields, ...sharingFields, file: storedFile }, options),
        );
    };

/** `changes` holds any of `pose`, `date` and `isShared`. */
export const changePhoto =
    (id, { isShared, ...changes }) =>
    (dispatch, getState) => {
        const sharingFields = isShared !== undefined && buildSharingFields(getState(), isShared);
        return dispatch(queueDatedWrite('updatePhoto', { id, ...changes, ...sharingFields }));
    };

/** A photo that still waits is never uploaded. The delete is sent anyway, since the upload may be under way. */
export const removePhoto = id => async (dispatch, getState) => {
    const upload = selectWrites(getState()).find(
        write => write.type === 'createPhoto' && write.payload.id === id && write.status === 'pending',
    );
    if (upload) {
        await dispatch(discardWrite(upload));
    }
    await dispatch(queueWrite('deletePhoto', { id }));
};
