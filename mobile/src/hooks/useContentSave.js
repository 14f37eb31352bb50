import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateId } from 'uuid';
import { addContent, changeContent } from '../store/builder/actions';

/** Returns `saveContent(fields)`, which changes the record `storedId`, or adds one when that is undefined. */
const useContentSave = (kind, storedId) => {
    const dispatch = useDispatch();
    const [id] = useState(() => storedId ?? generateId());
    const hasTriedToAddRef = useRef(false);

    return async fields => {
        const record = { ...fields, id };
        if (storedId) {
            return dispatch(changeContent(kind, record));
        }
        // If the response to an earlier attempt was lost, adding is a replay that ignores the later edits.
        const mayBeReplay = hasTriedToAddRef.current;
        hasTriedToAddRef.current = true;
        const addedRecord = await dispatch(addContent(kind, record));
        return mayBeReplay ? dispatch(changeContent(kind, record)) : addedRecord;
    };
};

export default useContentSave;
