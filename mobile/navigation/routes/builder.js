export default {
    coach: {
        ExerciseEditor: () => require('../../screens/coach/ExerciseEditorScreen').default,
        WorkoutEditor: () => require('../../screens/coach/WorkoutEditorScreen').default,
        PlanEditor: () => require('../../screens/coach/PlanEditorScreen').default,
        PlanOverview: () => require('../../screens/coach/PlanOverviewScreen').default,
        WorkoutOverview: () => require('../../screens/coach/WorkoutOverviewScreen').default,
        ExercisePicker: () => require('../../screens/coach/ExercisePickerScreen').default,
        WorkoutPicker: () => require('../../screens/coach/WorkoutPickerScreen').default,
    },
};
