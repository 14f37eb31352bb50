import { getRecordId, writeTypes } from './features';
import { selectUserId } from './session';
import { buildWrite, deleteWrites, loadWrites, saveWrite } from './storedWrites';
import { getCurrentTime } from './time';
import { selectWriteById, selectWrites, writesFound, writesRemoved, writeStored } from './writeQueue';

/** Persists a write before the store shows it, so that whatever a screen confirms survives termination. */
export const storeWrite =
    write =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        await saveWrite(services.keyValueStore, userId, write);
        if (selectUserId(getState()) === userId) {
            dispatch(writeStored(write));
        }
    };

/**
 * Queues a write of one of the `writeTypes`. Resolves once it is persisted, and never waits for the network.
 * With `failedWriteId`, it replaces that rejected write at its position in the queue.
 */
export const queueWrite =
    (type, payload, { failedWriteId } = {}) =>
    async (dispatch, getState, { sync }) => {
        const lastSequence = selectWrites(getState()).at(-1)?.sequence ?? 0;
        const write = buildWrite(type, payload, dispatch(getCurrentTime()), lastSequence + 1);
        const failedWrite = failedWriteId && selectWriteById(getState(), failedWriteId);
        await dispatch(
            storeWrite(
                failedWrite ? { ...write, id: failedWrite.id, sequence: failedWrite.sequence } : write,
            ),
        );
        sync.requestSend();
    };

export const retryWrite = write => queueWrite(write.type, write.payload, { failedWriteId: write.id });

export const removeWrites =
    writes =>
    async (dispatch, getState, { services }) => {
        await deleteWrites(services.keyValueStore, selectUserId(getState()), writes);
        dispatch(writesRemoved(writes.map(write => write.id)));
        await Promise.all(writes.map(write => writeTypes[write.type].cleanUp?.(write.payload, services)));
    };

/** Discarding a create also discards the later changes to its record. */
export const discardWrite =
    write =>
    async (dispatch, getState, { sync }) => {
        const isDiscarded = other =>
            other.id === write.id ||
            (writeTypes[write.type].isCreate &&
                other.sequence > write.sequence &&
                getRecordId(other) === getRecordId(write));
        await dispatch(removeWrites(selectWrites(getState()).filter(isDiscarded)));
        sync.sendWrites();
    };

/** Picks up the writes that a background handler appended to storage. */
export const adoptStoredWrites =
    () =>
    async (dispatch, getState, { services }) => {
        const userId = selectUserId(getState());
        const knownWrites = getState().writeQueue.entities;
        const writes = await loadWrites(services.keyValueStore, userId);
        if (selectUserId(getState()) === userId) {
            dispatch(writesFound(writes.filter(write => !knownWrites[write.id])));
        }
    };
