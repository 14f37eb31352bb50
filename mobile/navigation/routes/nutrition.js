export default {
    client: {
        AddFood: () => require('../../screens/client/AddFoodScreen').default,
        MealForm: () => require('../../screens/client/MealFormScreen').default,
        Habits: () => require('../../screens/client/HabitsScreen').default,
        HabitDetail: () => require('../../screens/client/HabitDetailScreen').default,
        HabitForm: () => require('../../screens/client/HabitFormScreen').default,
    },
    coach: {
        AssignHabit: () => require('../../screens/coach/AssignHabitScreen').default,
        ClientHabitForm: () => require('../../screens/coach/ClientHabitFormScreen').default,
    },
};
