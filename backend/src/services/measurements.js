import { validateMeasurement } from '@matside/domain/measurements';
import { assertValid, createConflictError } from '../errors.js';
import { withUserTransaction } from '../models/database.js';
import { buildTypeCondition, measurementTable, upsertDeviceMeasurement } from '../models/measurements.js';
import { getOwnRecord, getSubject } from './access.js';
import { refreshGoals } from './goals.js';
import { getToday, insertOnce, notifyParticipants } from './records.js';

export const listMeasurementPage = async ({ pool }, caller, { userId, type, from, to, limit, cursor }) => {
    const subject = await getSubject(pool, caller, userId);
    const condition = type && buildTypeCondition(type);
    return measurementTable.listPage(pool, subject.id, { from, to, limit, cursor, condition });
};

const assertValidMeasurement = (context, user, measurement, storedDate) => {
    const today = getToday(context, user, measurement.timezone);
    assertValid(validateMeasurement(measurement, { today, units: user.units, storedDate }), measurement);
};

/** Runs `writeMeasurement(database)` and updates the goals in the same transaction. */
const saveWithGoals = async (context, user, writeMeasurement) => {
    const measurement = await withUserTransaction(context.pool, user.id, async database => {
        const result = await writeMeasurement(database);
        await refreshGoals(database, context, user);
        return result;
    });
    notifyParticipants(context, user, user);
    return measurement;
};

export const recordMeasurement = (context, user, input) => {
    assertValidMeasurement(context, user, input);
    const measurement = { ...input, userId: user.id };
    return saveWithGoals(context, user, async database => {
        const isNewImport = input.source === 'device' && !(await measurementTable.find(database, input.id));
        const importedRecord = isNewImport && (await upsertDeviceMeasurement(database, measurement));
        return importedRecord || (await insertOnce(database, measurementTable, measurement)).record;
    });
};

export const reviseMeasurement = (context, user, id, changes) =>
    saveWithGoals(context, user, async database => {
        const measurement = await getOwnRecord(database, user, measurementTable, id);
        if (measurement.source === 'device') {
            throw createConflictError(
                'imported_record',
                `Measurement ${id} has source=device`,
                'A value from a device can’t be edited. Add your own for that day.',
            );
        }
        assertValidMeasurement(context, user, { ...measurement, ...changes }, measurement.date);
        return measurementTable.update(database, measurement, changes);
    });

export const removeMeasurement = (context, user, id) =>
    saveWithGoals(context, user, database => measurementTable.remove(database, { id, userId: user.id }));
