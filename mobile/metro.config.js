const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro serves every file under a watched directory, so the repository root is never watched.
const config = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [__dirname, path.resolve(__dirname, '../domain')],
    resolver: { nodeModulesPaths: [path.resolve(__dirname, 'node_modules')] },
});

// Sentry's setup adds debug ids for source maps, and leaves out its own code for browsers and servers.
module.exports = withSentryConfig(config);
