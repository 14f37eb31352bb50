import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { removeDraft, storeDraft } from '../../src/store/builder/drafts';

const DEBOUNCE_MILLISECONDS = 1000;

/**
 * Stores `buildDraft()` after each edit of `form`, so that the edits survive the app's termination.
 * Closing the editor removes the draft `id`, unless it `isKept`. Returns the function that removes it for good.
 */
const useDraftBackup = ({ id, form, isKept, buildDraft }) => {
    const dispatch = useDispatch();
    const isRemovedRef = useRef(false);

    const syncDraft = useEffectEvent(isNeeded =>
        dispatch(isNeeded && !isRemovedRef.current ? storeDraft(buildDraft()) : removeDraft(id)),
    );
    const handleClose = useEffectEvent(() => syncDraft(isKept));

    useEffect(() => {
        const timer = setTimeout(() => syncDraft(form.isDirty || isKept), DEBOUNCE_MILLISECONDS);
        return () => clearTimeout(timer);
    }, [form.values, form.isDirty, isKept]);

    useEffect(() => () => handleClose(), []);

    return () => {
        isRemovedRef.current = true;
        dispatch(removeDraft(id));
    };
};

export default useDraftBackup;
