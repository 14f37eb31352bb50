export default {
    shared: {
        Camera: () => require('../../screens/shared/CameraScreen').default,
    },
};
