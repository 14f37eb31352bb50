const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// The one mapping: react-native to its renderer for browsers.
const resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
    );

module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: [],
        resolveRequest,
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
    server: { port: 8082 },
});
