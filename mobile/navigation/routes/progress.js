export default {
    shared: {
        Camera: () => require('../../screens/shared/CameraScreen').default,
    },
    client: {
        GoalForm: () => require('../../screens/client/GoalFormScreen').default,
        MeasurementForm: () => require('../../screens/client/MeasurementFormScreen').default,
        PhotoForm: () => require('../../screens/client/PhotoFormScreen').default,
        PhotoDetail: () => require('../../screens/client/PhotoDetailScreen').default,
    },
};
