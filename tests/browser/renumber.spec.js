import { expect, joinGateway, tap, test } from './fixtures';

const thermometers = (count) =>
    Array.from({ length: count }, (_, slot) => ({ quantity: 'temperature', value: slot }));
const indexesOn = (gateway) => gateway.nodeAt(1).sensors.map((sensor) => sensor.index);

async function openSensors(page, gateway) {
    await joinGateway(page, gateway);
    await page.getByRole('button', { name: /^Address 1 / }).tap();
    await tap(page, 'Renumber sensors');
}

async function middleOfHandle(page, slot) {
    const handle = page.getByTestId(`sensor-handle-${slot}`);
    await handle.tap({ trial: true });
    const { x, y, width, height } = await handle.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

// Playwright can only tap, so the finger is driven through Chromium's own protocol.
async function putFingerOn(page, { x, y }) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [{ x, y }]);
    return {
        async slideTo(endY, steps = 30) {
            for (let step = 1; step <= steps; step += 1) {
                await touch('touchMove', [{ x, y: y + ((endY - y) * step) / steps }]);
            }
        },
        lift: () => touch('touchEnd', []),
    };
}

test('a sensor dragged by touch has its new index on the gateway', async ({ page, gatewayWith }) => {
    const gateway = await gatewayWith([{ address: 1, sensors: thermometers(4) }]);
    await openSensors(page, gateway);
    const top = await middleOfHandle(page, 0);

    const finger = await putFingerOn(page, await middleOfHandle(page, 2));
    await finger.slideTo(top.y - 10);
    await finger.lift();
    await tap(page, 'Save');

    await expect.poll(() => indexesOn(gateway)).toEqual([1, 2, 0, 3]);
});

test('a list of 32 sensors scrolls under a row that is held at its edge', async ({ page, gatewayWith }) => {
    const gateway = await gatewayWith([{ address: 1, sensors: thermometers(32) }]);
    await openSensors(page, gateway);
    const save = await page.getByRole('button', { name: 'Save' }).boundingBox();

    const finger = await putFingerOn(page, await middleOfHandle(page, 0));
    await finger.slideTo(save.y - 20);
    await expect(page.getByLabel('index 0 becomes 31')).toBeVisible({ timeout: 60_000 });
    await finger.lift();
    await tap(page, 'Save');

    await expect.poll(() => indexesOn(gateway)[0]).toBe(31);
});
