import { createMeal, deleteMeal, listMeals, updateMeal, updateNutritionTarget } from '../../api/nutrition';
import { defineCollection } from '../defineCollection';

export const meals = defineCollection({ name: 'meals', fetchRange: listMeals });

export const collections = [meals];

// The payload of a create or an update is the whole meal, with its `timezone`.
export const writeTypes = {
    createMeal: {
        isCreate: true,
        send: createMeal,
        apply: meals.set,
        describe: ({ name }) => name,
        correctionScreen: 'MealForm',
    },
    updateMeal: {
        send: updateMeal,
        apply: meals.set,
        describe: ({ name }) => `Changes to ${name}`,
        correctionScreen: 'MealForm',
    },
    deleteMeal: {
        send: deleteMeal,
        apply: (records, { id }) => meals.remove(records, id),
        describe: ({ name }) => `Delete ${name}`,
    },
    setNutritionTarget: {
        send: updateNutritionTarget,
        apply: (records, target) => {
            records.nutritionTarget = target;
        },
        getRecordId: () => 'nutritionTarget',
        describe: () => 'Your daily targets',
    },
};
