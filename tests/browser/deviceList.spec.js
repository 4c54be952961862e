import { readFile } from 'node:fs/promises';
import { expect, joinGateway, tap, test } from './fixtures';

test('a name typed into an exported list reaches the device', async ({ page, gatewayWith }) => {
    await joinGateway(page, await gatewayWith([{ hwId: '00123456', address: 1 }]));
    await tap(page, 'Addresses');
    const download = page.waitForEvent('download');
    await tap(page, 'Export device list');
    const exported = await readFile(await (await download).path(), 'utf8');
    const buffer = Buffer.from(exported.replace('Device 00123456', 'Küche'));

    await tap(page, 'Import device list');
    const picker = page.waitForEvent('filechooser');
    await tap(page, 'Choose file');
    await (await picker).setFiles({ name: 'devices.csv', mimeType: 'text/csv', buffer });
    await tap(page, 'Rename 1 device');
    await tap(page, 'Done');

    await expect(page.getByText('Küche').filter({ visible: true })).toBeVisible();
});
