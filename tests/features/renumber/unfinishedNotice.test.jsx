import { act, screen } from '@testing-library/react-native';
import { launch, see, tap, wait } from '../../support/screens';
import { button, launchSwap } from './screens';
import { addressesOn } from './support';

const TITLE = 'Renumbering is unfinished';

// A swap that fails after `stepsMade` of its three steps. The app is then closed.
async function quitDuringSwap({ stepsMade = 1 } = {}) {
    const world = await launchSwap();
    world.gateway.faults.set('renumber', 'refuse', { after: stepsMade, times: 1 });
    await tap('Renumber 2 devices');
    await see('Stopped');
    await world.quit();
    return world;
}

test.each([
    ['Resume', 'Renumber 2 devices', [2, 1]],
    ['Put back', 'Renumber 1 device', [1, 2]],
])('after a restart, %s on Home settles an unfinished plan', async (choice, start, addresses) => {
    const { gateway, phone } = await quitDuringSwap();
    await launch(phone);

    await tap(choice);
    await tap(start);
    await tap('Done');

    expect(addressesOn(gateway)).toEqual(addresses);
    expect(screen.queryByText(TITLE)).toBeNull();
});

test('Leave as is moves nothing and ends the offer', async () => {
    const { gateway, phone } = await quitDuringSwap();
    await launch(phone);

    await tap('Leave as is');
    await wait(500);

    expect(addressesOn(gateway)).toEqual([239, 2]);
    expect(screen.queryByText(TITLE)).toBeNull();
});

test('putting back a plan that moved nothing ends the offer', async () => {
    const { phone } = await quitDuringSwap({ stepsMade: 0 });
    await launch(phone);

    await tap('Put back');
    await see('Nothing to move');
    await tap('Done');
    await wait(500);

    expect(screen.queryByText(TITLE)).toBeNull();
});

test('the choices wait while the gateway is offline', async () => {
    const { gateway, phone } = await quitDuringSwap();
    await gateway.stop();

    await launch(phone);

    expect(await see(/Choose when the gateway is back/)).toBeVisible();
    expect(button('Resume')).toBeDisabled();
});

test('Addresses offers the choices before any device is ticked', async () => {
    const { phone } = await quitDuringSwap();
    await launch(phone);

    await tap('Addresses');

    expect(await see(TITLE)).toBeVisible();
});

test('a new plan waits until the unfinished one is settled', async () => {
    const { phone } = await quitDuringSwap();
    await launch(phone);
    await tap('Addresses');
    await tap('Select all');

    await tap('Close gaps');
    await wait(1000);

    expect(await see(TITLE)).toBeVisible();
    expect(button('Renumber 2 devices')).toBeDisabled();
});

test('a plan that loses its gateway can be left, and Home offers the choices when it is back', async () => {
    const { gateway } = await launchSwap();
    gateway.faults.set('renumber', 'loseReply');
    await tap('Renumber 2 devices');
    await wait(1000);

    await act(() => gateway.stop());
    await tap('Back');
    await act(() => gateway.start());

    expect(await see(TITLE)).toBeVisible();
    expect(addressesOn(gateway)).toEqual([239, 2]);
});
