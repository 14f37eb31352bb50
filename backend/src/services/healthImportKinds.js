// The kinds of imported record that share a table with manual ones. `getKey` identifies a sample across
// imports, `reportedFields` are those whose change in the health store updates the record, and
// `updatedFields` those that such an update sets. A stored date does not follow a change of time zone.
import { validateLog } from '@matside/domain/logs';
import { validateMeasurement } from '@matside/domain/measurements';
import { validateMeal } from '@matside/domain/nutrition';
import { toLocalDate } from '@matside/domain/timezones';
import { logTable } from '../models/logs.js';
import { mealTable } from '../models/meals.js';
import { measurementTable } from '../models/measurements.js';
import { removeReplacedMeals } from './replacedMeals.js';

const MEAL_FIELDS = ['name', 'kcal', 'proteinG', 'carbsG', 'fatG'];

export const workoutKind = {
    table: logTable,
    keyFields: ['id'],
    reportedFields: ['title', 'startedAt', 'durationSec'],
    updatedFields: ['title', 'startedAt', 'durationSec', 'date'],
    getKey: ({ externalId }, { provider }) => `${provider}/${externalId}`,
    validate: (sample, { now, units }) => validateLog({ ...sample, sets: [] }, { now, units }),
    buildFields: ({ title, startedAt, durationSec }, { provider, timezone }) => ({
        title: title?.trim() || 'Workout',
        startedAt: new Date(startedAt),
        date: toLocalDate(startedAt, timezone),
        durationSec,
        sets: [],
        provider,
    }),
};

export const mealKind = {
    table: mealTable,
    keyFields: ['id'],
    reportedFields: MEAL_FIELDS,
    updatedFields: MEAL_FIELDS,
    getKey: ({ externalId }, { provider }) => `${provider}/${externalId}`,
    validate: validateMeal,
    removeReplacedRecords: removeReplacedMeals,
    buildFields: ({ date, mealType, name, kcal, proteinG, carbsG, fatG }, { provider }) => ({
        date,
        mealType,
        name: name.trim(),
        kcal,
        proteinG: proteinG ?? 0,
        carbsG: carbsG ?? 0,
        fatG: fatG ?? 0,
        provider,
    }),
};

export const measurementKind = {
    table: measurementTable,
    keyFields: ['type', 'date'],
    reportedFields: ['value'],
    updatedFields: ['value', 'provider'],
    getKey: ({ type, date }) => `${type}/${date}`,
    validate: validateMeasurement,
    buildFields: ({ type, date, value }, { provider }) => ({ type, date, value, provider }),
};
