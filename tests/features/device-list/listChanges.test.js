import { applyNames, listChanges } from '../../../features/device-list/services/listChanges';
import { openNetworkWith, restart } from '../../support/world';

const HALL = { hwId: '0000000A', address: 1, name: 'Hall' };
const LOFT = { hwId: '0000000B', address: 2, name: 'Loft' };
const UNBONDED = { hwId: '0000000C', address: null, name: 'Shed' };

function changesFor(cells, devices = [HALL, LOFT, UNBONDED]) {
    const entries = cells.map((cell, index) => ({ row: index + 2, address: null, name: null, ...cell }));
    return listChanges(entries, devices);
}

const namesIn = (network) => network.bondedDevices().map((device) => device.name);

test('a row is matched by its ID, whatever its address says', () => {
    const { renames } = changesFor([{ hwId: LOFT.hwId, address: HALL.address, name: 'Attic' }]);

    expect(renames).toEqual([{ row: 2, device: LOFT, name: 'Attic' }]);
});

test('empty cells change nothing', () => {
    expect(changesFor([{ hwId: HALL.hwId }])).toMatchObject({ renames: [], moves: [], skipped: [] });
});

test.each([
    [
        'an ID that is not in the network',
        { hwId: 'FFFFFFFF', address: 9, name: 'Roof' },
        /Not in this network/,
    ],
    ['no ID', { hwId: null, address: 1, name: 'Roof' }, /no ID/],
    ['a default name for a named device', { hwId: HALL.hwId, name: 'Device 0000000A' }, /Keeps its name/],
    ["another device's default name", { hwId: HALL.hwId, name: 'DEVICE 0000000B (2)' }, /Keeps its name/],
    ['an address for an unbonded device', { hwId: UNBONDED.hwId, address: 9 }, /No longer bonded/],
])('a row with %s is listed and skipped', (_, cells, reason) => {
    expect(changesFor([cells])).toMatchObject({
        renames: [],
        moves: [],
        skipped: [{ row: 2, text: expect.stringMatching(reason) }],
    });
});

test('a name can change only its letter case', () => {
    expect(changesFor([{ hwId: HALL.hwId, name: 'HALL' }])).toMatchObject({
        renames: [{ name: 'HALL' }],
        nameClashes: [],
    });
});

test('a name that another device keeps is a clash', () => {
    expect(changesFor([{ hwId: HALL.hwId, name: 'loft' }]).nameClashes).toEqual([
        { row: 2, holder: LOFT, text: 'Loft is already the name of address 2' },
    ]);
});

test('an address that another device keeps is a clash', () => {
    expect(changesFor([{ hwId: HALL.hwId, address: 2 }]).addressClashes).toEqual([
        { row: 2, text: 'Address 2 is used by Loft, which the list does not move' },
    ]);
});

test('two devices can trade addresses', () => {
    const changes = changesFor([
        { hwId: HALL.hwId, address: 2 },
        { hwId: LOFT.hwId, address: 1 },
    ]);

    expect(changes).toMatchObject({ moves: [{ target: 2 }, { target: 1 }], addressClashes: [] });
});

test('two devices can trade names', async () => {
    const { network } = await openNetworkWith([HALL, LOFT]);
    const trade = [
        { hwId: HALL.hwId, name: 'Loft' },
        { hwId: LOFT.hwId, name: 'Hall' },
    ];
    const { renames, nameClashes } = changesFor(trade, network.bondedDevices());

    await applyNames(network, renames);

    expect(nameClashes).toEqual([]);
    expect(namesIn(network)).toEqual(['Loft', 'Hall']);
});

test('no name is saved when the last one cannot be', async () => {
    const world = await openNetworkWith([HALL, LOFT, { address: 3, name: 'Roof' }]);
    const renames = [
        { device: world.network.deviceAt(1), name: 'Lobby' },
        { device: world.network.deviceAt(2), name: 'Roof' },
    ];

    await expect(applyNames(world.network, renames)).rejects.toMatchObject({ kind: 'writeFailed' });

    expect(namesIn((await restart(world)).network)).toEqual(['Hall', 'Loft', 'Roof']);
});
