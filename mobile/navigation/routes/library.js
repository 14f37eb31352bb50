export default {
    shared: {
        ExerciseDetail: () => require('../../screens/shared/ExerciseDetailScreen').default,
    },
};
