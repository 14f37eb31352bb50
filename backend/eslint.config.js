import js from '@eslint/js';
import node from 'eslint-plugin-n';

const restrictImports = (files, regex, message) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default [
    js.configs.recommended,
    node.configs['flat/recommended-module'],
    {
        rules: {
            eqeqeq: 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    { files: ['dev/**', 'tests/**'], rules: { 'n/no-unsupported-features/node-builtins': 'off' } },
    restrictImports(['src/**'], '/dev/|^sql-template-tag$', 'src/ never imports dev/; SQL lives in models/.'),
    restrictImports(
        ['src/services/**'],
        '/(dev|routes)/|^sql-template-tag$',
        'Services import services and models; SQL lives in models/.',
    ),
    restrictImports(['src/models/**'], '/(dev|routes|services)/', 'Models import models only.'),
];
