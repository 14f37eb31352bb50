export default {
    client: {
        WorkoutPreview: () => require('../../screens/client/WorkoutPreviewScreen').default,
        WorkoutPlayer: () => require('../../screens/client/WorkoutPlayerScreen').default,
        ExerciseSwap: () => require('../../screens/client/ExerciseSwapScreen').default,
        WorkoutSummary: () => require('../../screens/client/WorkoutSummaryScreen').default,
        LogDetail: () => require('../../screens/client/LogDetailScreen').default,
        LogForm: () => require('../../screens/client/LogFormScreen').default,
        LogExercisePicker: () => require('../../screens/client/LogExercisePickerScreen').default,
    },
};
