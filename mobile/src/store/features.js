import * as account from './account/definition';
import * as chat from './chat/definition';
import * as coaching from './coaching/definition';
import * as communities from './communities/definition';
import * as habits from './habits/definition';
import * as health from './health/definition';
import * as nutrition from './nutrition/definition';
import * as progress from './progress/definition';
import * as training from './training/definition';

const features = [account, training, coaching, nutrition, habits, progress, chat, communities, health];

export const collectionsByName = Object.fromEntries(
    features.flatMap(feature => feature.collections).map(collection => [collection.name, collection]),
);

/**
 * @typedef {object} WriteType
 * @property {(payload, services) => Promise} send Must be safe to repeat.
 * @property {(records, payload, write) => void} apply Shows the write in an immer draft of the records.
 *     Must be safe to repeat, and tolerate a record that is gone.
 * @property {(payload) => string} describe Names the write on its failure card.
 * @property {(payload) => string} [getRecordId] Defaults to `payload.id`.
 * @property {(payload) => string[]} [getDependencyIds] Records whose earlier writes must be sent first.
 * @property {boolean} [isCreate] While it is rejected, the writes that depend on its record wait.
 * @property {'record' | 'upload' | 'message'} [sender] Senders work independently. Defaults to `record`.
 * @property {string} [correctionScreen] Corrects a rejected write; receives `failedWriteId`.
 * @property {(payload, services) => Promise} [cleanUp] Runs when the write leaves the queue.
 */

/** @type {Record<string, WriteType>} */
export const writeTypes = Object.assign({}, ...features.map(feature => feature.writeTypes));

export const getRecordId = ({ type, payload }) => writeTypes[type].getRecordId?.(payload) ?? payload.id;

export const applyWrites = (records, writes) => {
    for (const write of writes) {
        writeTypes[write.type].apply(records, write.payload, write);
    }
};
