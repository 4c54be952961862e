import { chromiumOptions } from '../../dev/chromium.js';
import { serveControlPage } from '../../dev/gateway/controlPage.js';
import { deviceCode } from '../../dev/gateway/units.js';
import { CAMERA_ARGS, putLabelInView, removeLabel } from './fakeCamera';
import { expect, joinGateway, tap, test as base } from './fixtures';

const SPARE = { hwId: '0A1B2C3D', key: '00112233445566778899AABBCCDDEEFF' };

// Home, connected to an empty gateway, with the Add sheet open.
const test = base.extend({
    async gateway({ page, gatewayWith }, provide) {
        const gateway = await gatewayWith([], { spares: [SPARE], servePage: serveControlPage });
        await Promise.all([joinGateway(page, gateway), tap(page, 'Join as it is')]);
        await tap(page, 'Add device');
        await provide(gateway);
        removeLabel();
    },
});

test.use({ launchOptions: chromiumOptions(CAMERA_ARGS), permissions: ['camera'] });

test('a QR code in front of the camera puts the device online on Home', async ({ page, gateway }) => {
    putLabelInView(deviceCode(SPARE));

    await tap(page, 'Scan QR');
    await page.getByLabel('Name', { exact: true }).fill('Hall');
    await tap(page, 'Bond');
    await tap(page, 'Done');

    const card = page.getByTestId('device-list').getByTestId('device-0A1B2C3D');
    await expect(card).toContainText(/Hall.*Online/);
    expect(gateway.nodeAt(1).hwId).toBe(SPARE.hwId);
});

test('the key is never in a route', async ({ page, gateway }) => {
    const urls = [];
    page.on('framenavigated', (frame) => urls.push(frame.url()));
    putLabelInView(deviceCode(SPARE));

    await tap(page, 'Scan QR');
    await tap(page, 'Bond');
    await expect.poll(() => gateway.nodeAt(1)).toBeDefined();

    expect(urls.join()).toContain('/add-device/qr');
    expect(urls.join()).not.toContain(SPARE.key);
});

test('a QR code of plain text is refused, and nothing is sent', async ({ page, gateway }) => {
    putLabelInView('BATCH 14');

    await tap(page, 'Scan QR');

    await expect(page.getByText('Unrecognised device code')).toBeVisible();
    expect(gateway.requests.filter(({ cmd }) => cmd !== 'status')).toEqual([]);
});

test("a spare's tag that is picked in the preview is read and bonded", async ({ page, gateway }) => {
    await tap(page, 'Read NFC');

    await page.getByLabel('Hold a tag').selectOption('Spare 0A1B2C3D');
    await tap(page, 'Bond');

    await expect.poll(() => gateway.nodeAt(1)?.hwId).toBe(SPARE.hwId);
});

test('the second tap of a double tap on Bond does not press the button that takes its place', async ({
    page,
    gateway,
}) => {
    gateway.faults.set('bond.smart', 'slow', { delayMs: 1000 });
    putLabelInView(deviceCode(SPARE));
    await tap(page, 'Scan QR');

    await page.getByRole('button', { name: 'Bond', exact: true }).dblclick();

    await expect(page.getByText('Device 0A1B2C3D is online')).toBeVisible();
});
