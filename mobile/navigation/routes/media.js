export default {
    shared: {
        ImageViewer: () => require('../../screens/shared/ImageViewerScreen').default,
    },
};
