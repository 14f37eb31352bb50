import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        globalSetup: './tests/support/templateDatabase.js',
        testTimeout: 60_000,
        hookTimeout: 120_000,
        maxWorkers: '75%',
    },
});
