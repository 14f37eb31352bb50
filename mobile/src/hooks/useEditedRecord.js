import { useState } from 'react';
import { useStore } from 'react-redux';
import { writeTypes } from '../store/features';
import { selectWriteById } from '../store/writeQueue';

/**
 * Returns what a form starts from, as it was when the form opened: `record` is the payload of the rejected
 * write `failedWriteId`, or the result of `selectRecord`, or undefined. `isNew` means that saving creates it.
 */
const useEditedRecord = (selectRecord, failedWriteId) => {
    const store = useStore();
    const [editedRecord] = useState(() => {
        const failedWrite = failedWriteId && selectWriteById(store.getState(), failedWriteId);
        if (failedWrite) {
            const { type, payload, error } = failedWrite;
            return { record: payload, isNew: Boolean(writeTypes[type].isCreate), errors: error.errors };
        }
        const record = selectRecord(store.getState());
        return { record, isNew: !record, errors: {} };
    });
    return editedRecord;
};

export default useEditedRecord;
