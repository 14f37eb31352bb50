import { deleteImportedMeals, listImportedMeals } from '../models/importedRecords.js';

const getFoodKey = ({ date, mealType, name }) => `${date}/${mealType}/${name}`;

const countByFood = meals => {
    const counts = new Map();
    for (const key of meals.map(getFoodKey)) {
        counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    return counts;
};

/**
 * A food app edits an entry by deleting it and adding one with a new id. A stored meal counts as replaced
 * when `readMeals` lacks its id but has at least as many entries of that food, date and meal type as are
 * stored, so a shorter read deletes nothing.
 */
export const removeReplacedMeals = async (database, { userId, provider, hasAllMeals }, readMeals) => {
    if (!hasAllMeals) {
        return;
    }
    const dates = readMeals.map(meal => meal.date);
    const storedMeals = await listImportedMeals(database, { userId, provider, dates });
    const readIds = new Set(readMeals.map(meal => meal.id));
    const readCounts = countByFood(readMeals);
    const storedCounts = countByFood(storedMeals);
    const isReplaced = meal =>
        !readIds.has(meal.id) && readCounts.get(getFoodKey(meal)) >= storedCounts.get(getFoodKey(meal));

    const replacedIds = storedMeals.filter(isReplaced).map(meal => meal.id);
    if (replacedIds.length > 0) {
        await deleteImportedMeals(database, userId, replacedIds);
    }
};
