// `npm run icons`: draws the app icon, the adaptive icon and the splash from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.js';

const PICTURES = [
    { name: 'icon', markSize: 620, ground: 'radial-gradient(circle at 50% 0, #2E1655, #09091A 85%)' },
    // Android may crop an adaptive icon to a circle of 61% of its width.
    { name: 'adaptive-icon', markSize: 480, ground: 'none' },
    { name: 'splash', markSize: 720, ground: 'none' },
];

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { name, markSize, ground } of PICTURES) {
    await page.setContent(`
        <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
        <div style="display: flex; width: ${markSize}px">${readFileSync('assets/mark.svg', 'utf8')}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
