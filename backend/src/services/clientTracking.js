import { isCheckMet } from '@matside/domain/habits';
import { sumNutrients } from '@matside/domain/nutrition';
import { getCurrentStreak } from '@matside/domain/streaks';
import { goalTable } from '../models/goals.js';
import { habitTable, listUserCounts } from '../models/habits.js';
import { mealTable } from '../models/meals.js';
import { listLatestMeasurements } from '../models/measurements.js';
import { findNutritionTarget } from '../models/nutritionTargets.js';
import { buildSharedCondition, photoTable } from '../models/photos.js';

const summarizeWeight = async (database, client) => {
    const [measurements, goals] = await Promise.all([
        listLatestMeasurements(database, client.id),
        goalTable.listAll(database, client.id),
    ]);
    return {
        weightKg: measurements.find(({ type }) => type === 'weight')?.value ?? null,
        goalWeightKg:
            goals.find(({ type, status }) => type === 'weight' && status === 'active')?.targetValue ?? null,
    };
};

const summarizeNutrition = async (database, client, today) => {
    const [meals, target] = await Promise.all([
        mealTable.listAll(database, client.id, { from: today, to: today }),
        findNutritionTarget(database, client.id),
    ]);
    const { kcal, proteinG } = sumNutrients(meals);
    return {
        mealCount: meals.length,
        kcal,
        proteinG,
        targetKcal: target.kcal,
        targetProteinG: target.proteinG,
    };
};

const summarizeHabits = async (database, client, today) => {
    const [habits, checks] = await Promise.all([
        habitTable.listAll(database, client.id),
        listUserCounts(database, client.id, today),
    ]);
    return habits
        .filter(habit => !habit.isArchived)
        .map(habit => ({
            title: habit.title,
            isMet: checks.some(check => check.habitId === habit.id && isCheckMet(habit, check)),
            currentStreak: getCurrentStreak(habit.recentRuns, today),
        }));
};

/** Summarizes what the client tracks besides workouts, as of the client's `today`. */
export const summarizeTracking = async (database, client, today) => {
    const [weight, nutrition, habits, photos] = await Promise.all([
        summarizeWeight(database, client),
        summarizeNutrition(database, client, today),
        summarizeHabits(database, client, today),
        photoTable.listAll(database, client.id, {
            from: today,
            condition: buildSharedCondition(client.coachConnectionId),
        }),
    ]);
    return { ...weight, nutrition, habits, sharedPhotoCount: photos.length };
};
