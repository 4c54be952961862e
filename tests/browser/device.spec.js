import { expect, joinGateway, tap, test } from './fixtures';

test('a second tap on Unbond does not remove an unreachable device by force', async ({
    page,
    gatewayWith,
}) => {
    const gateway = await gatewayWith([{ hwId: '0A1B2C3D', address: 1, dead: true }]);
    await joinGateway(page, gateway);
    await page.getByText('Device 0A1B2C3D').tap();
    await tap(page, 'Unbond device');
    const unbond = page.getByRole('button', { name: 'Unbond', exact: true });
    // A trial waits for the sheet to come to rest.
    await unbond.tap({ trial: true });
    const { x, y, width, height } = await unbond.boundingBox();
    const tapThere = () => page.touchscreen.tap(x + width / 2, y + height / 2);

    await tapThere();
    await page.getByText('Remove locally and from coordinator only').tap({ trial: true });
    await tapThere();

    await expect.poll(() => gateway.requestsFor('unbond')).toHaveLength(2);
    expect(gateway.requestsFor('unbond')[1].args).toEqual({ hwId: '0A1B2C3D' });
});
