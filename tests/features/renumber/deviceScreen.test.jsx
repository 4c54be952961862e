import { act, screen } from '@testing-library/react-native';
import { launchHomeWith, see, tap, type, wait } from '../../support/screens';
import { button, goOffline } from './screens';
import { addressesOn, queueBond, roomsAt } from './support';

async function launchRenumberOfRoom2() {
    const world = await launchHomeWith(roomsAt(1, 2, 3));
    await tap(/Room 2/);
    await tap('Renumber');
    await see('Renumber Room 2');
    return world;
}

test('a typed address moves the device and returns to its detail', async () => {
    const { gateway } = await launchRenumberOfRoom2();

    await type('New address', ' 200 ');
    await tap('Renumber');

    expect(await see('Address 200')).toBeVisible();
    expect(addressesOn(gateway)).toEqual([1, 200, 3]);
});

test('an address can be picked from another range of the map', async () => {
    await launchRenumberOfRoom2();

    await tap('181–239', { role: 'radio' });
    await tap('Address 239, free');

    expect(screen.getByLabelText('New address')).toHaveDisplayValue('239');
});

test('the map tells free, used and current apart', async () => {
    await launchRenumberOfRoom2();

    expect(button('Address 1, used by Room 1')).toBeVisible();
    expect(button('Address 2, current')).toBeVisible();
    expect(button('Address 4, free')).toBeVisible();
});

test.each([
    ['0', /^Address 0 is the coordinator/],
    ['240', 'Choose an address from 1 to 239'],
    ['4.5', /^An address is a whole number/],
    ['four', /^An address is a whole number/],
    ['2', 'That is its current address'],
])('"%s" is refused with the reason', async (text, reason) => {
    await launchRenumberOfRoom2();

    await type('New address', text);

    expect(screen.getByText(reason)).toBeVisible();
    expect(button('Renumber')).toBeDisabled();
});

test('a used address offers the next free one', async () => {
    await launchRenumberOfRoom2();
    await tap('Address 1, used by Room 1');

    await tap('Use 4, next free');

    expect(screen.getByText('Room 2 moves from 2 to 4')).toBeVisible();
});

test('a used address offers a swap', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    await type('New address', '1');

    await tap('Plan a swap');
    await tap('Renumber 2 devices');

    await see('2 devices moved');
    expect(addressesOn(gateway)).toEqual([2, 1, 3]);
});

test('the address of a device that is being added is refused, with no swap on offer', async () => {
    const world = await launchRenumberOfRoom2();
    await act(() => queueBond(world, 9));

    await type('New address', '9');

    expect(screen.getByText('Address 9 is used by Room 9')).toBeVisible();
    expect(screen.queryByText('Plan a swap')).toBeNull();
});

test("the gateway's refusal is shown", async () => {
    const { gateway } = await launchRenumberOfRoom2();
    gateway.faults.set('renumber', 'refuse');

    await type('New address', '9');
    await tap('Renumber');

    expect(await see('Device unreachable')).toBeVisible();
});

test('a refusal goes once another address is chosen', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    gateway.faults.set('renumber', 'refuse', { code: 'address_in_use' });
    await type('New address', '9');
    await tap('Renumber');
    await see('Address in use');

    await tap('Address 10, free');

    expect(screen.queryByText('Address in use')).toBeNull();
});

test('a move whose outcome is unknown says that it is checking', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    gateway.faults.set('renumber', 'dropAfter');

    await type('New address', '9');
    await tap('Renumber');

    expect(await see('Checking…')).toBeVisible();
    expect(await see('Address 9')).toBeVisible();
});

test('a move that fails after the user has left is reported in a toast', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    gateway.faults.set('renumber', 'drop');
    await type('New address', '9');
    await tap('Renumber');

    await tap('Close');

    expect(await see('Could not renumber Room 2')).toBeOnTheScreen();
});

test('a move that ends after the user has left closes no other screen', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    gateway.faults.set('renumber', 'slow', { delayMs: 3000 });
    await type('New address', '9');
    await tap('Renumber');

    await tap('Close');
    await wait(4000);

    expect(screen.getByText('Address 9')).toBeVisible();
});

test('a device cannot be renumbered while the gateway is offline', async () => {
    const { gateway } = await launchRenumberOfRoom2();
    await type('New address', '9');

    await goOffline(gateway);

    expect(button('Renumber')).toBeDisabled();
});
