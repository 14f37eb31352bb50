import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

export default defineConfig({
    testMatch: '**/*.test.js',
    globalSetup: '../backend/tests/support/templateDatabase.js',
    outputDir: 'results',
    reporter: 'list',
    workers: '75%',
    forbidOnly: true,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        viewport: { width: 390, height: 844 },
        timezoneId: 'UTC',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath,
            args: ['--disable-background-networking', '--disable-component-update'],
        },
    },
});
