import sql from 'sql-template-tag';
import { queryRow } from './database.js';

/** Both amounts are null for a user who has no targets. */
export const findNutritionTarget = async (database, userId) =>
    (await queryRow(
        database,
        sql`SELECT user_id, kcal, protein_g FROM nutrition_targets WHERE user_id = ${userId}`,
    )) ?? { userId, kcal: null, proteinG: null };

export const saveNutritionTarget = (database, { userId, kcal = null, proteinG = null }) =>
    queryRow(
        database,
        sql`INSERT INTO nutrition_targets (user_id, kcal, protein_g) VALUES (${userId}, ${kcal}, ${proteinG})
            ON CONFLICT (user_id) DO UPDATE SET kcal = excluded.kcal, protein_g = excluded.protein_g
            RETURNING user_id, kcal, protein_g`,
    );
