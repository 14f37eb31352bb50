import sql from 'sql-template-tag';
import { queryRows } from './database.js';
import { defineUserTable } from './userTable.js';

const SCANNED_MEAL_COUNT = 300;
const RECENT_FOOD_COUNT = 40;

export const mealTable = defineUserTable({
    name: 'meals',
    fields: [
        'date',
        'mealType',
        'name',
        'portion',
        'kcal',
        'proteinG',
        'carbsG',
        'fatG',
        'source',
        'provider',
        'createdAt',
    ],
    sortField: 'date',
    dateField: 'date',
});

/** Returns the latest entry of each food that the user logged by hand, newest first. */
export const listRecentFoods = (database, userId) =>
    queryRows(
        database,
        sql`SELECT * FROM (
                SELECT DISTINCT ON (lower(name)) name, portion, kcal, protein_g, carbs_g, fat_g, created_at
                FROM (
                    SELECT * FROM meals WHERE user_id = ${userId} AND source = 'manual'
                    ORDER BY created_at DESC LIMIT ${SCANNED_MEAL_COUNT}
                ) latest_meals
                ORDER BY lower(name), created_at DESC
            ) latest_foods
            ORDER BY created_at DESC LIMIT ${RECENT_FOOD_COUNT}`,
    );
