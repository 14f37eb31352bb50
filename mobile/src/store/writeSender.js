import { getRecordId, writeTypes } from './features';
import { selectUserId } from './session';
import { storeWrite } from './writeActions';
import { selectWriteById, selectWrites } from './writeQueue';

export const SENDER_NAMES = ['record', 'upload', 'message'];

// After this many 500s for one write, the unrelated writes behind it go ahead.
const MAX_BLOCKING_SERVER_ERROR_COUNT = 3;

const getSenderName = write => writeTypes[write.type].sender ?? 'record';

/** Returns the first pending write of the sender that waits for no earlier write. */
const findNextWrite = (writes, senderName, postponedIds) => {
    const blockedRecordIds = new Set();
    for (const write of writes) {
        const { isCreate, getDependencyIds } = writeTypes[write.type];
        if (write.status === 'pending') {
            const recordIds = [getRecordId(write), ...(getDependencyIds?.(write.payload) ?? [])];
            const isBlocked = postponedIds.has(write.id) || recordIds.some(id => blockedRecordIds.has(id));
            if (!isBlocked && getSenderName(write) === senderName) {
                return write;
            }
        }
        if (write.status === 'pending' || (write.status === 'failed' && isCreate)) {
            blockedRecordIds.add(getRecordId(write));
        }
    }
    return null;
};

/** Returns the write as it stands after one attempt. */
const attemptWrite = async (write, services) => {
    try {
        await writeTypes[write.type].send(write.payload, services);
        return { ...write, status: 'acknowledged' };
    } catch (error) {
        if (error.code === 'record_deleted') {
            return { ...write, status: 'acknowledged' };
        }
        if (error.isRetryable || error.status === 401) {
            return error.status === 500 ? { ...write, serverErrorCount: write.serverErrorCount + 1 } : write;
        }
        return { ...write, status: 'failed', error: { message: error.message, errors: error.errors ?? {} } };
    }
};

/** Sends the pending writes of one sender in order. Resolves to `{ settledCount, needsRetry }`. */
export const sendPendingWrites =
    senderName =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        const postponedIds = new Set();
        const getNextWrite = () => findNextWrite(selectWrites(getState()), senderName, postponedIds);
        let settledCount = 0;

        for (let write = getNextWrite(); write; write = getNextWrite()) {
            const attemptedWrite = await attemptWrite(write, services);
            if (selectUserId(getState()) !== userId) {
                return { settledCount: 0, needsRetry: false };
            }
            if (attemptedWrite !== write && selectWriteById(getState(), write.id)) {
                await dispatch(storeWrite(attemptedWrite));
            }
            if (attemptedWrite.status !== 'pending') {
                settledCount++;
            } else if (attemptedWrite.serverErrorCount >= MAX_BLOCKING_SERVER_ERROR_COUNT) {
                postponedIds.add(write.id);
            } else {
                return { settledCount, needsRetry: true };
            }
        }
        return { settledCount, needsRetry: postponedIds.size > 0 };
    };
