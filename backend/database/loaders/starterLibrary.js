import { isDeepStrictEqual } from 'node:util';
import { exerciseTable, planTable, workoutTable } from '../../src/models/library.js';
import { archiveOtherBuiltInRecords } from '../../src/models/starterLibrary.js';
import { starterLibrary } from '../starterLibrary/index.js';

const isUpToDate = (storedRecord, record) =>
    Object.entries(record).every(([field, value]) => isDeepStrictEqual(storedRecord[field], value));

// An unchanged row keeps its updated_at, so phones do not download the library again.
const synchronizeTable = async (database, table, records) => {
    const ids = records.map(record => record.id);
    const storedRecords = await table.listByIds(database, ids);
    for (const record of records) {
        const storedRecord = storedRecords.find(({ id }) => id === record.id);
        if (!storedRecord) {
            await table.insert(database, record);
        } else if (!isUpToDate(storedRecord, record)) {
            await table.update(database, record.id, record);
        }
    }
    await archiveOtherBuiltInRecords(database, table, ids);
};

export const loadContent = async (database, { exercises, workouts, plans } = starterLibrary) => {
    await synchronizeTable(database, exerciseTable, exercises);
    await synchronizeTable(database, workoutTable, workouts);
    await synchronizeTable(database, planTable, plans);
};
