import { expect, joinGateway, tap, test } from './fixtures';

const HALL = {
    address: 1,
    sensors: [{ quantity: 'temperature', value: 21.6 }],
    outputs: [{ kind: 'switch' }],
};

test('a switch on Home switches the output', async ({ page, gatewayWith }) => {
    const gateway = await gatewayWith([HALL]);
    await joinGateway(page, gateway);

    await tap(page, 'Switch 0', 'switch');

    await expect.poll(() => gateway.nodeAt(1).outputs[0].value).toBe(1);
});

test('values are still there after a restart with the gateway off', async ({ page, gatewayWith }) => {
    const gateway = await gatewayWith([HALL]);
    await joinGateway(page, gateway);
    await expect(page.getByText('21.6 °C')).toBeVisible();

    await gateway.stop();
    await page.goto('/');

    await expect(page.getByText(/^Values as of/)).toBeVisible();
    await expect(page.getByText('21.6 °C')).toBeVisible();
});
