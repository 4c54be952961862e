import { test as base, expect } from '@playwright/test';
import { fillConnectForm } from '../../dev/drivePreview.js';
import { startGateway } from '../../dev/gateway/gateway.js';
import { servePreview } from '../../dev/servePreview.js';

export { expect };

export const test = base.extend({
    async baseURL({}, provide) {
        const preview = await servePreview();
        await provide(preview.url);
        preview.close();
    },

    async gatewayWith({}, provide) {
        const gateways = [];
        await provide(async (nodes, options) => {
            gateways.push(await startGateway({ nodes, ...options }));
            return gateways.at(-1);
        });
        await Promise.all(gateways.map((gateway) => gateway.stop()));
    },
});

export function tap(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).tap();
}

// From a fresh install to Home.
export async function joinGateway(page, gateway, name) {
    await page.goto('/');
    await tap(page, 'Connect to a network');
    await fillConnectForm(page, gateway, name);
    await tap(page, 'Connect');
    await expect(page.getByLabel('Gateway connected')).toBeVisible();
}
