import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.js';
import { servePreview } from './servePreview.js';

// Runs `job(page, tap)` on a fresh install of the exported preview, at a phone's size.
export async function drivePreview(job, { deviceScaleFactor = 1 } = {}) {
    const preview = await servePreview();
    const browser = await chromium.launch(chromiumOptions());
    try {
        const viewport = { width: 390, height: 844 };
        const page = await browser.newPage({ viewport, deviceScaleFactor, hasTouch: true, isMobile: true });
        await page.goto(preview.url);
        return await job(page, (name) => page.getByRole('button', { name, exact: true }).tap());
    } finally {
        await browser.close();
        preview.close();
    }
}

export async function fillConnectForm(page, { host, port }, name = 'Riverside Office') {
    await page.getByLabel('Gateway host').fill(host);
    await page.getByLabel('Port', { exact: true }).fill(String(port));
    await page.getByLabel('Name (optional)').fill(name);
}
