import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

export default defineConfig({
    testDir: 'tests/browser',
    testMatch: '*.spec.js',
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
        actionTimeout: 20_000,
        launchOptions: chromiumOptions(),
    },
});
