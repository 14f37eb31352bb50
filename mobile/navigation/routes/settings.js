export default {
    shared: {
        Settings: () => require('../../screens/shared/SettingsScreen').default,
    },
};
