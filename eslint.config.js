import js from '@eslint/js';
import globals from 'globals';

export default [
    { ignores: ['backend/', 'mobile/', 'e2e/results/'] },
    js.configs.recommended,
    { rules: { eqeqeq: 'error', 'no-shadow': 'error', 'prefer-const': 'error' } },
    { ignores: ['domain/src/'], languageOptions: { globals: globals.node } },
    { files: ['e2e/**', 'benchmarks/**'], languageOptions: { globals: globals.browser } },
    {
        files: ['domain/src/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(?!\\./)', message: 'domain/ has no dependencies.' }] },
            ],
        },
    },
];
