import { screen } from '@testing-library/react-native';
import { launchHomeWith, see, tap, type } from '../../support/screens';
import { button, goOffline, seeLabel } from './screens';
import { addressesOn, roomsAt } from './support';

async function launchAddresses(nodes = roomsAt(2, 3, 10)) {
    const world = await launchHomeWith(nodes);
    await tap('Addresses');
    return world;
}

const tick = (name) => tap(new RegExp(`^${name},`), { role: 'checkbox' });

test('the gaps between devices are shown', async () => {
    await launchAddresses();

    expect(await see('1 is free')).toBeVisible();
    expect(screen.getByText('4–9 are free')).toBeVisible();
    expect(screen.getByText('11–239 are free')).toBeVisible();
});

test('an empty network says where to add devices', async () => {
    await launchAddresses([]);

    expect(await see('Every address is free')).toBeVisible();
});

test('Select all takes only the matches of a search', async () => {
    await launchAddresses();

    await type('Search name, address or ID', 'room 1');
    await tap('Select all');

    expect(screen.getByText('1 selected')).toBeVisible();
});

test('a tick follows its device when another phone moves it', async () => {
    const { gateway } = await launchAddresses();
    await tick('Room 2');

    gateway.moveNode(2, 7);
    gateway.moveNode(3, 2);

    expect(await seeLabel(/^Room 2, address 7/)).toBeChecked();
    expect(await seeLabel(/^Room 3, address 2/)).not.toBeChecked();
});

test('Swap needs exactly two devices', async () => {
    await launchAddresses();

    await tap('Select all');

    expect(button('Swap')).toBeDisabled();
});

test('Swap previews two devices changing places', async () => {
    await launchAddresses();
    await tick('Room 2');
    await tick('Room 10');

    await tap('Swap');

    expect(await seeLabel('Room 2, 2 to 10, Via 239')).toBeVisible();
    expect(await seeLabel('Room 10, 10 to 2')).toBeVisible();
});

test('after Close gaps the list shows the new addresses, with nothing selected', async () => {
    const { gateway } = await launchAddresses();
    await tap('Select all');

    await tap('Close gaps');
    await tap('Renumber 3 devices');
    await tap('Done');

    expect(await seeLabel(/^Room 10, address 3/)).not.toBeChecked();
    expect(addressesOn(gateway)).toEqual([1, 2, 3]);
});

test('Number from… can follow the order of the ticks', async () => {
    await launchAddresses();
    await tick('Room 10');
    await tick('Room 2');

    await tap('Number from…');
    await type('First address', '20');
    await tap('Selection', { role: 'radio' });
    await tap('Preview');

    expect(await seeLabel('Room 10, 10 to 20')).toBeVisible();
    expect(await seeLabel('Room 2, 2 to 21')).toBeVisible();
});

test.each([
    ['239', /^The plan runs past 239/],
    ['9', /^Address 10 is used by Room 10/],
    ['0', /^Address 0 is the coordinator/],
])('numbering from %s is refused with the cause', async (first, cause) => {
    await launchAddresses();
    await tick('Room 2');
    await tick('Room 3');

    await tap('Number from…');
    await type('First address', first);
    await tap('Preview');

    expect(await see(cause)).toBeOnTheScreen();
});

test('the actions are off while the gateway is offline', async () => {
    const { gateway } = await launchAddresses(roomsAt(2, 3));
    await tap('Select all');

    await goOffline(gateway);

    for (const name of ['Swap', 'Close gaps', 'Number from…']) expect(button(name)).toBeDisabled();
});
