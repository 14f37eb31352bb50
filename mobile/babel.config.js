const path = require('node:path');

const BUILD_SETTINGS_PATH = path.join(__dirname, 'src/native/buildSettings.js');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    // The plugin inlines every variable that a file reads, so it applies to this one file.
    overrides: [
        {
            test: fileName => fileName === BUILD_SETTINGS_PATH,
            plugins: ['transform-inline-environment-variables'],
        },
    ],
};
