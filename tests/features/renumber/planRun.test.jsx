import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { see, tap } from '../../support/screens';
import { button, launchPlan, launchSwap, seeLabel } from './screens';
import { addressesOn, roomsAt } from './support';

jest.mock('expo-keep-awake');

async function startSlowSwap() {
    const world = await launchSwap();
    world.gateway.faults.set('renumber', 'slow', { delayMs: 8000, times: 1 });
    await tap('Renumber 2 devices');
    await see('Step 1 of 3');
    return world;
}

test('the second half of a double tap does not stop the plan that it started', async () => {
    await startSlowSwap();

    await userEvent.press(button('Stop after this step'));

    expect(await see('2 devices moved')).toBeVisible();
});

test('each row shows its progress', async () => {
    await startSlowSwap();

    expect(await seeLabel('Room 1, 1 to 2, Moving…')).toBeVisible();
    expect(await seeLabel('Room 2, 2 to 1, Waiting')).toBeVisible();
    expect(await seeLabel('Room 2, 2 to 1, Moved')).toBeVisible();
});

test('a screen reader is not told that a plan is unfinished as it starts', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await startSlowSwap();

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Renumbering is unfinished');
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
