const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const UI_DIRECTORIES = ['App.js', 'navigation', 'screens', 'components'];
const LOGIC_DIRECTORIES = ['src/api', 'src/hooks', 'src/services', 'src/store', 'src/utils'];

// Imports point one way: screens → components and hooks → store → api.
const FORBIDDEN_IMPORTS = [
    { target: ['index.js', 'src', ...UI_DIRECTORIES], from: ['dev', 'tests'] },
    { target: [...UI_DIRECTORIES, ...LOGIC_DIRECTORIES], from: 'src/native' },
    { target: ['components', 'src'], from: ['screens', 'navigation'] },
    { target: ['src/api', 'src/store', 'src/utils'], from: ['components', 'src/hooks'] },
    { target: 'src/api', from: 'src/store' },
];

module.exports = [
    {
        ignores: [
            'src/api/schema.d.ts',
            'assets/figures/',
            'dev/preview/build/',
            'ios/',
            'android/',
            'vendor/',
        ],
    },
    ...reactNativeConfig,
    {
        plugins: { import: importPlugin },
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'import/default': 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: FORBIDDEN_IMPORTS }],
            'import/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.]'] }],
        },
    },
    { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    { files: ['dev/**'], languageOptions: { globals: { ...globals.browser, ...globals.node } } },
];
