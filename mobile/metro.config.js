const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro serves every file under a watched directory, so the repository root is never watched.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [__dirname, path.resolve(__dirname, '../domain')],
    resolver: { nodeModulesPaths: [path.resolve(__dirname, 'node_modules')] },
});
