import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        globalSetup: '../backend/tests/support/templateDatabase.js',
        testTimeout: 600_000,
        hookTimeout: 120_000,
        fileParallelism: false,
        expect: { poll: { timeout: 120_000 } },
    },
});
