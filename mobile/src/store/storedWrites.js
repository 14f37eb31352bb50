import { v4 as generateUuid } from 'uuid';
import { loadEntries, removeEntries, saveEntries } from './storage';

let lastSequence = 0;

/** `sequence` orders the queue. It rises even when the phone's clock is set back. */
export const buildWrite = (type, payload, now, minSequence = 0) => {
    lastSequence = Math.max(lastSequence + 1, minSequence, now);
    return {
        id: generateUuid(),
        sequence: lastSequence,
        type,
        payload,
        createdAt: now,
        status: 'pending',
        serverErrorCount: 0,
        error: null,
    };
};

export const saveWrite = (keyValueStore, userId, write) =>
    saveEntries(keyValueStore, userId, 'writes', { [write.id]: write });

export const loadWrites = async (keyValueStore, userId) =>
    Object.values((await loadEntries(keyValueStore, userId, 'writes')).values);

export const deleteWrites = (keyValueStore, userId, writes) =>
    removeEntries(
        keyValueStore,
        userId,
        'writes',
        writes.map(write => write.id),
    );
