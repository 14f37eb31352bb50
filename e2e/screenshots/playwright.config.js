import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

export default defineConfig(baseConfig, {
    testMatch: '**/*.screens.js',
    globalSetup: '../../backend/tests/support/templateDatabase.js',
    outputDir: '../results',
    timeout: 300_000,
    projects: ['light', 'dark'].flatMap(colorScheme =>
        Object.entries(VIEWPORTS).map(([sizeName, viewport]) => ({
            name: `${colorScheme}-${sizeName}`,
            use: { colorScheme, viewport, deviceScaleFactor: 2 },
        })),
    ),
});
