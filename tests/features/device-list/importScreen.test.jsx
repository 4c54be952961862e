import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { eventually, launchHomeWith, see, tap } from '../../support/screens';

const HALL = { hwId: '0000000A', address: 1, name: 'Hall' };
const LOFT = { hwId: '0000000B', address: 2, name: 'Loft' };

async function openImport() {
    const world = await launchHomeWith([HALL, LOFT]);
    await act(() => router.navigate('/import-list'));
    return world;
}

async function importRows(...rows) {
    const world = await openImport();
    world.phone.files.offer(['ID,Address,Name', ...rows].join('\n'));
    await tap('Choose file');
    return world;
}

const namesIn = (network) => network.bondedDevices().map((device) => device.name);
const changesSentTo = (gateway) => gateway.requests.filter(({ cmd }) => !/^(status|sensor\.)/.test(cmd));

test('the preview shows a new name before anything changes', async () => {
    const { network } = await importRows('0000000A,1,Lobby');

    await see('Replaces “Hall”');

    expect(namesIn(network)).toEqual(['Hall', 'Loft']);
});

test('confirming the preview renames the devices', async () => {
    const { network } = await importRows('0000000A,1,Loft', '0000000B,2,Hall');

    await tap('Rename 2 devices');

    await see('2 devices renamed');
    expect(namesIn(network)).toEqual(['Loft', 'Hall']);
});

test('addresses that differ open as a plan, and nothing is sent', async () => {
    const { gateway } = await importRows('0000000A,9,Lobby', '0000000B,2,');
    await tap('Rename 1 device');

    await tap('Plan renumbering');

    await see('Renumber 1 device');
    expect(changesSentTo(gateway)).toEqual([]);
});

test("the plan gives each device the list's address, without the names if so asked", async () => {
    const { gateway, network } = await importRows('0000000A,2,Lobby', '0000000B,1,');

    await tap('Plan addresses only');
    await tap('Renumber 2 devices');

    await see('2 devices moved');
    expect([gateway.nodeAt(1).hwId, gateway.nodeAt(2).hwId]).toEqual([LOFT.hwId, HALL.hwId]);
    expect(namesIn(network)).toEqual(['Loft', 'Hall']);
});

test('a list that matches the network says that there is nothing to change', async () => {
    await importRows('0000000A,1,Hall');

    expect(await see('Nothing to change')).toBeOnTheScreen();
});

test("another network's list is not taken for one that already matches", async () => {
    await importRows('FFFFFFFF,1,Hall');

    expect(await see(/^None of these devices is in this network/)).toBeOnTheScreen();
});

test('a list neither bonds the IDs it adds nor unbonds those it leaves out', async () => {
    const { gateway } = await importRows('0000000A,1,Lobby', 'FFFFFFFF,3,Roof');

    await tap('Rename 1 device');

    await see('1 device renamed');
    expect(screen.getByText('Not in this network.')).toBeOnTheScreen();
    expect(changesSentTo(gateway)).toEqual([]);
});

test('an address in use rules out the plan but not the names', async () => {
    await importRows('0000000A,2,Lobby');

    await tap('Rename 1 device');

    await see('1 device renamed');
    expect(screen.getByText(/^Address 2 is used by Loft/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Plan/ })).toBeNull();
});

test.each([
    ['0000000B,240,Attic', /^“240” cannot be an address/],
    ['0000000B,2,LOBBY', 'The name “LOBBY” is also in row 2.'],
])('the bad row %s holds back the good ones', async (badRow, message) => {
    await importRows('0000000A,1,Lobby', badRow);

    await see(message);

    expect(screen.queryByRole('button', { name: /^Rename/ })).toBeNull();
});

test('a name held by an unbonded device is freed by removing that device', async () => {
    const { gateway, network } = await importRows('0000000A,1,Loft');
    gateway.removeNode(2);

    await tap('Remove 1 unbonded device');
    await tap('Remove from this phone');
    await tap('Rename 1 device');

    await eventually(() => expect(namesIn(network)).toEqual(['Loft']));
});

test('renaming is blocked while the gateway is offline', async () => {
    const { gateway } = await importRows('0000000A,1,Lobby');

    await act(() => gateway.stop());

    await see(/^Renaming and renumbering need the gateway/);
    expect(screen.getByRole('button', { name: 'Rename 1 device' })).toBeDisabled();
});

test('a failed save says that no device was renamed', async () => {
    const { network } = await importRows('0000000A,1,Lobby');
    await network.database.read((sql) =>
        sql.run(`CREATE TRIGGER full BEFORE UPDATE OF name ON devices BEGIN SELECT RAISE(FAIL, 'full'); END`),
    );

    await tap('Rename 1 device');

    expect(await see('No device was renamed')).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
    await importRows('0000000A,1,Lobby');

    await tap('Choose another file');

    expect(await see('Replaces “Hall”')).toBeOnTheScreen();
});

test('a file that is not UTF-8 is told how to be saved', async () => {
    const { phone } = await openImport();
    phone.files.offer(Buffer.from('ID,Name\n0000000A,Küche', 'latin1'));

    await tap('Choose file');

    expect(await see(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('a file that cannot be read says what to try', async () => {
    const { phone } = await openImport();
    phone.files.pick = async () => ({
        size: 0,
        readBytes: () => Promise.reject(new Error('not downloaded')),
    });

    await tap('Choose file');

    expect(await see('The file could not be read')).toBeOnTheScreen();
});
