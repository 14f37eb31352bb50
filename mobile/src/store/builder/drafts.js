// Unsaved edits of the Builder, on this phone only. A draft is `{ id, kind, isNew, fields, baseRecord }`.
// The optional `baseRecord` is the stored record as it was when editing began.
import { selectDeviceValue, setDeviceValue } from '../deviceValues';

const DRAFTS_KEY = 'builderDrafts';
const NO_DRAFTS = [];

export const selectDrafts = state => selectDeviceValue(state, DRAFTS_KEY) ?? NO_DRAFTS;

export const selectDraftById = (state, id) => selectDrafts(state).find(draft => draft.id === id);

const listOtherDrafts = (state, id) => selectDrafts(state).filter(draft => draft.id !== id);

export const storeDraft = draft => (dispatch, getState) =>
    dispatch(setDeviceValue(DRAFTS_KEY, [draft, ...listOtherDrafts(getState(), draft.id)]));

export const removeDraft = id => (dispatch, getState) =>
    selectDraftById(getState(), id) && dispatch(setDeviceValue(DRAFTS_KEY, listOtherDrafts(getState(), id)));
