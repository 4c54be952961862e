import { act, screen, userEvent } from '@testing-library/react-native';
import { markSeen } from '../../../services/database/devices';
import { see, tap, wait } from '../../support/screens';
import { button, goOffline, launchPlan, launchSwap, seeLabel } from './screens';
import { queueBond, roomsAt } from './support';

const listedNames = () => screen.getAllByText(/^Room \d$/).flatMap((name) => name.children);

async function launchSwapWithRoom2Unheard() {
    const { network } = await launchSwap();
    await act(() => network.saveDevices((sql) => markSeen(sql, [{ id: network.deviceAt(2).id, seenAt: 1 }])));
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

test('the preview lists the devices in the order of their new addresses', async () => {
    await launchPlan(roomsAt(1, 2, 3), { 1: 2, 2: 3, 3: 1 });

    expect(listedNames()).toEqual(['Room 3', 'Room 1', 'Room 2']);
});

test('the preview lists a device that stays after those that move', async () => {
    await launchPlan(roomsAt(1, 2), { 1: 1, 2: 9 });

    expect(listedNames()).toEqual(['Room 2', 'Room 1']);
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
