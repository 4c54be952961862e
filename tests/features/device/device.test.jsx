import { screen } from '@testing-library/react-native';
import { eventually, launchHomeWith, see, tap, wait } from '../../support/screens';

async function openHall(details) {
    const world = await launchHomeWith([{ address: 5, name: 'Hall', ...details }]);
    await tap(/Hall/);
    await wait(100);
    return world;
}

async function confirmUnbond() {
    await tap('Unbond device');
    await tap('Unbond');
}

test('the chart follows a sensor that is read by hand', async () => {
    const { gateway } = await openHall({ sensors: [{ quantity: 'temperature', value: 20 }] });
    gateway.nodeAt(5).sensors[0].value = -3;

    await tap('Read');

    expect(await eventually(() => screen.getByLabelText(/latest −3.0 °C/))).toBeOnTheScreen();
});

test('a sensor that has never measured says so in place of its chart', async () => {
    await openHall({ sensors: [{ quantity: 'temperature', value: null }] });

    expect(await see('No readings in the last 24 h')).toBeOnTheScreen();
});

test('a device with 32 sensors opens with only its first charts drawn', async () => {
    await openHall({ sensors: Array(32).fill({ quantity: 'temperature' }) });

    expect(screen.getAllByLabelText(/in the last 24 h/)).toHaveLength(2);
});

test('a device that has never answered can be read from its screen', async () => {
    const { gateway } = await openHall({ dead: true });
    gateway.nodeAt(5).dead = false;

    await tap('Read');

    expect(await see('Temperature', { withinMs: 1000 })).toBeOnTheScreen();
});

test('cancelling an unbond sends nothing', async () => {
    const { gateway } = await openHall();

    await tap('Unbond device');
    await tap('Cancel');
    await wait(500);

    expect(gateway.requestsFor('unbond')).toEqual([]);
});

test('the second half of a double tap cannot confirm an unbond', async () => {
    await openHall();

    await tap('Unbond device');

    expect(screen.getByRole('button', { name: 'Unbond' })).toBeDisabled();
});

test('an unreachable device comes with the warning that it keeps its address', async () => {
    await openHall({ dead: true });

    await confirmUnbond();

    expect(await see(/keeps its address until it is reset/)).toBeOnTheScreen();
});

test('an unreachable device can be removed from the coordinator only', async () => {
    const { gateway } = await openHall({ dead: true });

    await confirmUnbond();
    await tap('Remove locally and from coordinator only');

    await see('No devices bonded');
    expect(gateway.mesh.nodes()).toEqual([]);
});

test('a gateway that says nothing about an unbond also leads to removal from the coordinator', async () => {
    const { gateway } = await openHall();
    gateway.faults.set('unbond', 'silent');

    await confirmUnbond();

    expect(await see('Remove locally and from coordinator only')).toBeOnTheScreen();
});

test('an unbond that went down with the link does not blame the device', async () => {
    const { gateway } = await openHall();
    gateway.faults.set('unbond', 'drop');

    await confirmUnbond();

    await see('Nothing changed');
    expect(screen.queryByText('Remove locally and from coordinator only')).toBeNull();
});

test('an unbond whose outcome is unknown says that it is checking', async () => {
    const { gateway } = await openHall();
    gateway.faults.set('unbond', 'dropAfter');

    await confirmUnbond();

    expect(await see('Checking…')).toBeOnTheScreen();
});

test('an unbond that fails after its sheet was closed raises a toast', async () => {
    const { gateway } = await openHall();
    gateway.faults.set('unbond', 'silent');

    await confirmUnbond();
    await tap('Close');

    expect(await see('Hall was not unbonded')).toBeOnTheScreen();
});

test('nothing can be changed while the gateway is offline', async () => {
    const { gateway } = await openHall();

    gateway.stop();
    await wait(500);

    for (const name of ['Rename', 'Renumber', 'Read', 'Replace device', 'Unbond device']) {
        expect(screen.getByRole('button', { name })).toBeDisabled();
    }
});

test('an old value shows its age even though the device is online', async () => {
    const { gateway } = await openHall();

    jest.setSystemTime(Date.now() + 3 * 3_600_000);
    gateway.announce(5);
    await wait(16_000);

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.getByText('3 h ago')).toBeOnTheScreen();
});

test('a cached value says when it was read', async () => {
    const { gateway } = await openHall();

    gateway.stop();

    expect(await see(/^as of .*\d\d:\d\d$/)).toBeOnTheScreen();
});

test('a device that is no longer bonded keeps its chart', async () => {
    const { gateway } = await openHall();

    gateway.removeNode(5);
    await see('The gateway no longer lists this device');

    expect(screen.getByLabelText(/^Temperature in the last 24 h/)).toBeOnTheScreen();
});

test('a device that is no longer bonded can still be replaced', async () => {
    const { gateway } = await openHall();

    gateway.removeNode(5);
    await see('The gateway no longer lists this device');

    expect(screen.getByRole('button', { name: 'Replace device' })).toBeEnabled();
});

test('removing a device that is no longer bonded leads back to Home', async () => {
    const { gateway } = await openHall();
    gateway.removeNode(5);

    await tap('Remove device');
    await tap('Remove from this phone');

    expect(await see('No devices bonded')).toBeOnTheScreen();
});
