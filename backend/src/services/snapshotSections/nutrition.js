import { addDays } from '@matside/domain/dates';
import { listRecentFoods, mealTable } from '../../models/meals.js';
import { findNutritionTarget } from '../../models/nutritionTargets.js';

const PAST_DAY_COUNT = 7;

export const getSection = async ({ pool }, user, today) => {
    const from = addDays(today, -PAST_DAY_COUNT);
    const [meals, recentFoods, nutritionTarget] = await Promise.all([
        mealTable.listAll(pool, user.id, { from }),
        listRecentFoods(pool, user.id),
        findNutritionTarget(pool, user.id),
    ]);
    return { meals: { items: meals, from }, recentFoods, nutritionTarget };
};
