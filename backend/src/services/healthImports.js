import { createHash } from 'node:crypto';
import { validateDailyMetric } from '@matside/domain/dailyMetrics';
import { hasErrors } from '@matside/domain/validation';
import { upsertDailyMetrics } from '../models/dailyMetrics.js';
import { withUserTransaction } from '../models/database.js';
import { saveFingerprints, upsertImportedRecords } from '../models/importedRecords.js';
import { refreshGoals } from './goals.js';
import { mealKind, measurementKind, workoutKind } from './healthImportKinds.js';
import { getToday, notifyParticipants } from './records.js';

const hashValues = values => createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 32);

/** A name-based UUID (version 8): the same sample always has the same id, which its tombstone then blocks. */
const deriveId = values => hashValues(values).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');

/**
 * Passes the valid `samples` to `saveSamples`, the last one for each key, and returns a result per sample.
 * `saveSamples` resolves to the set of keys whose records it changed.
 */
const importSamples = async (samples = [], { getKey, validate, saveSamples }) => {
    const entries = samples.map(sample => ({ sample, key: getKey(sample), errors: validate(sample) }));
    const validEntries = entries.filter(({ errors }) => !hasErrors(errors));
    const samplesByKey = new Map(validEntries.map(({ key, sample }) => [key, sample]));
    const changedKeys = samplesByKey.size > 0 ? await saveSamples([...samplesByKey.values()]) : new Set();
    return entries.map(({ key, errors }) =>
        hasErrors(errors)
            ? { status: 'rejected', errors }
            : { status: changedKeys.has(key) ? 'saved' : 'unchanged' },
    );
};

const importMetrics = (database, { userId, provider, today }, samples) =>
    importSamples(samples, {
        getKey: metric => metric.date,
        validate: metric => validateDailyMetric(metric, today),
        saveSamples: async metrics => {
            const changedMetrics = await upsertDailyMetrics(database, userId, provider, metrics);
            return new Set(changedMetrics.map(metric => metric.date));
        },
    });

const importRecords = (database, batch, kind, samples) => {
    const { userId } = batch;
    const getId = sample => deriveId([userId, kind.table.name, kind.getKey(sample, batch)]);
    const toFingerprint = record => ({
        id: record.id,
        fingerprint: hashValues(kind.reportedFields.map(field => record[field])),
    });

    const saveSamples = async validSamples => {
        const records = validSamples.map(sample => ({
            id: getId(sample),
            userId,
            source: 'device',
            ...kind.buildFields(sample, batch),
        }));
        await kind.removeReplacedRecords?.(database, batch, records);
        const changedIds = await saveFingerprints(database, userId, records.map(toFingerprint));
        if (changedIds.size > 0) {
            const changedRecords = records.filter(record => changedIds.has(record.id));
            await upsertImportedRecords(database, kind, changedRecords);
        }
        return changedIds;
    };

    return importSamples(samples, {
        getKey: getId,
        validate: sample => kind.validate(sample, batch),
        saveSamples,
    });
};

const hasSavedRecord = results =>
    Object.values(results)
        .flat()
        .some(result => result.status === 'saved');

export const importHealthData = async (context, user, input) => {
    const batch = {
        userId: user.id,
        units: user.units,
        provider: input.provider,
        hasAllMeals: input.hasAllMeals,
        timezone: input.timezone ?? user.timezone,
        today: getToday(context, user, input.timezone),
        now: context.clock.now(),
    };
    const importResults = await withUserTransaction(context.pool, user.id, async database => {
        const results = {
            metrics: await importMetrics(database, batch, input.metrics),
            workouts: await importRecords(database, batch, workoutKind, input.workouts),
            meals: await importRecords(database, batch, mealKind, input.meals),
            measurements: await importRecords(database, batch, measurementKind, input.measurements),
        };
        if (hasSavedRecord(results)) {
            await refreshGoals(database, context, user);
        }
        return results;
    });
    if (hasSavedRecord(importResults)) {
        notifyParticipants(context, user, user);
    }
    return importResults;
};
