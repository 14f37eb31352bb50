const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    '@gorhom',
    '@reduxjs',
    'react-redux',
    'react-error-boundary',
    'immer',
    'uuid',
    'victory',
    'd3-',
    'internmap',
];

const sharedOptions = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUp.js'],
    modulePaths: ['<rootDir>/node_modules'],
    roots: ['<rootDir>/tests'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
    projects: [
        { ...sharedOptions, displayName: 'ios' },
        {
            ...sharedOptions,
            displayName: 'android',
            haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
            testMatch: ['**/everyScreen.test.js'],
        },
    ],
    testTimeout: 120_000,
    maxWorkers: '75%',
};
