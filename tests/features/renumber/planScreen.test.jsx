import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { markSeen } from '../../../services/database/devices';
import { see, tap, wait } from '../../support/screens';
import { button, goOffline, launchPlan, seeLabel } from './screens';
import { addressesOn, queueBond, roomsAt } from './support';

jest.mock('expo-keep-awake');

const launchSwap = () => launchPlan(roomsAt(1, 2), { 1: 2, 2: 1 });

async function launchSwapWithRoom2Unheard() {
    const { network } = await launchSwap();
    await act(() => network.saveDevices((sql) => markSeen(sql, [{ id: network.deviceAt(2).id, seenAt: 1 }])));
}

async function startSlowSwap() {
    const world = await launchSwap();
    world.gateway.faults.set('renumber', 'slow', { delayMs: 8000, times: 1 });
    await tap('Renumber 2 devices');
    await see('Step 1 of 3');
    return world;
}

test('the preview counts the steps and sends nothing', async () => {
    const { gateway } = await launchSwap();

    await wait(1000);

    expect(screen.getByLabelText('3 steps')).toBeVisible();
    expect(gateway.requestsFor('renumber')).toEqual([]);
});

test('the second half of a double tap does not start a plan unseen', async () => {
    const { gateway } = await launchSwap();

    await userEvent.press(button('Renumber 2 devices'));
    await wait(1000);

    expect(gateway.requestsFor('renumber')).toEqual([]);
});

test('the second half of a double tap does not stop the plan that it started', async () => {
    await startSlowSwap();

    await userEvent.press(button('Stop after this step'));

    expect(await see('2 devices moved')).toBeVisible();
});

test('the preview lists the devices in the order of their new addresses', async () => {
    await launchPlan(roomsAt(1, 2, 3), { 1: 2, 2: 3, 3: 1 });

    expect(screen.getAllByLabelText(/^Room \d, \d to/)).toEqual([
        screen.getByLabelText(/^Room 3, 3 to 1/),
        screen.getByLabelText(/^Room 1, 1 to 2/),
        screen.getByLabelText(/^Room 2, 2 to 3/),
    ]);
});

test('the preview points out a device that is offline', async () => {
    await launchSwapWithRoom2Unheard();

    expect(await see('Room 2 is offline')).toBeVisible();
});

test('Check again clears a device that only seemed offline', async () => {
    await launchSwapWithRoom2Unheard();

    await tap('Check again');

    expect(await seeLabel('Room 2, 2 to 1')).toBeVisible();
});

test('the preview follows a device that another phone moves', async () => {
    const { gateway } = await launchSwap();

    gateway.moveNode(1, 7);

    expect(await seeLabel('Room 1, 7 to 2')).toBeVisible();
});

test('the preview refuses a plan once another phone takes one of its targets', async () => {
    const { gateway } = await launchPlan(roomsAt(1, 2), { 1: 9 });

    gateway.moveNode(2, 9);

    expect(await see('Address 9 is used by Room 2')).toBeVisible();
    expect(button('Renumber 1 device')).toBeDisabled();
});

test('a plan cannot be started while the gateway is offline', async () => {
    const { gateway } = await launchSwap();

    await goOffline(gateway);
    await wait(1000);

    expect(button('Renumber 2 devices')).toBeDisabled();
});

test('the preview says to wait while devices are being added', async () => {
    const world = await launchSwap();

    await act(() => queueBond(world, 9));
    await wait(1000);

    expect(screen.getByText('Devices are still being added')).toBeVisible();
    expect(button('Renumber 2 devices')).toBeDisabled();
});

test('each row shows its progress', async () => {
    await startSlowSwap();

    expect(await seeLabel('Room 1, 1 to 2, Moving…')).toBeVisible();
    expect(await seeLabel('Room 2, 2 to 1, Waiting')).toBeVisible();
    expect(await seeLabel('Room 2, 2 to 1, Moved')).toBeVisible();
});

test('the screen is kept awake once a plan runs', async () => {
    useKeepAwake.mockClear();

    await startSlowSwap();

    expect(useKeepAwake).toHaveBeenCalledWith('renumbering', expect.anything());
});

test('stopping shows where every device is, a parked one included', async () => {
    await startSlowSwap();

    await tap('Stop after this step');

    expect(await seeLabel('Room 2, 2 to 1, Still at 2')).toBeVisible();
    expect(await seeLabel('Room 1, 1 to 2, Parked at 239')).toBeVisible();
});

test('going back while a plan runs asks whether to stop it', async () => {
    await startSlowSwap();

    await act(() => router.back());

    expect(await see('Stop renumbering?')).toBeOnTheScreen();
});

test('a plan that is stopping can be left while its last step is checked', async () => {
    await startSlowSwap();
    await tap('Stop after this step');

    await tap('Back');

    expect(await see('Renumbering is under way')).toBeVisible();
});

test('a failed step names its device and the cause', async () => {
    const { gateway } = await launchSwap();
    gateway.nodeAt(2).dead = true;

    await tap('Renumber 2 devices');

    expect(await see('Could not move Room 2')).toBeVisible();
    expect(screen.getByText(/^The device did not answer/)).toBeVisible();
});

test('Resume moves the others before it tries the device that failed', async () => {
    const { gateway } = await launchPlan(roomsAt(1, 2, 3), { 1: 11, 2: 12, 3: 13 });
    gateway.nodeAt(1).dead = true;
    await tap('Renumber 3 devices');

    await tap('Resume');
    await tap('Renumber 3 devices');

    await see('Stopped');
    expect(addressesOn(gateway)).toEqual([1, 12, 13]);
});

test('a failed step is shown on its row', async () => {
    const { gateway } = await launchSwap();
    gateway.nodeAt(2).dead = true;

    await tap('Renumber 2 devices');

    expect(await seeLabel('Room 2, 2 to 1, Failed, still at 2')).toBeVisible();
});

test('a device that is unbonded in the middle of a plan keeps its name in the result', async () => {
    const { gateway } = await startSlowSwap();

    gateway.removeNode(2);

    expect(await seeLabel('Room 2, 2 to 1, Not bonded')).toBeVisible();
});

test('a finished plan can be undone from its result', async () => {
    const { gateway } = await launchSwap();
    await tap('Renumber 2 devices');

    await tap('Undo');
    await tap('Renumber 2 devices');
    await tap('Done');

    expect(await seeLabel('Addresses')).toBeVisible();
    expect(addressesOn(gateway)).toEqual([1, 2]);
});
