// Builder saves go straight to the server: an edit can change clients' schedules, so it is never queued.
import { createContent, deleteContent, updateContent, updateEnrollmentPlan } from '../../api/library';
import { receiveRecords } from '../records';
import { remoteApi } from '../remoteApi';
import { requestSnapshot } from '../sync';

const storeContent = (kind, record) => async (dispatch, getState) => {
    const items = Object.values({ ...getState().records[kind].entities, [record.id]: record });
    await dispatch(receiveRecords({ [kind]: { items } }));
    dispatch(requestSnapshot());
    return record;
};

export const addContent = (kind, record) => async dispatch =>
    dispatch(storeContent(kind, await createContent(kind, record)));

/** Also restores an archived record. */
export const changeContent = (kind, record) => async dispatch =>
    dispatch(storeContent(kind, await updateContent(kind, record)));

export const archiveContent = (kind, record) => async dispatch => {
    await deleteContent(kind, record.id);
    const changes = kind === 'plans' ? { isArchived: true, isPublished: false } : { isArchived: true };
    await dispatch(storeContent(kind, { ...record, ...changes }));
};

export const customizePlan = (enrollmentId, plan) => async dispatch => {
    const result = await updateEnrollmentPlan(enrollmentId, plan);
    await dispatch(storeContent('plans', result.plan));
    // Client Detail is still mounted under the editor, and shows the previous schedule.
    dispatch(remoteApi.internalActions.onFocus());
};
