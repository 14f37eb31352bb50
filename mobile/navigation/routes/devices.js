export default {
    client: {
        Devices: () => require('../../screens/client/DevicesScreen').default,
    },
};
