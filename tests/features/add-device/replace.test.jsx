import { screen } from '@testing-library/react-native';
import { ALL_ADDRESSES } from '../../../utils/addresses';
import { bondRequests, openAddSheet, scan, setCameraPermission } from '../../support/addDevice';
import { SECOND_SPARE, SPARE, SPARES } from '../../support/bonding';
import { launchHomeWith, see, tap, wait } from '../../support/screens';

const HALL = { address: 1, name: 'Hall' };
const FULL_NETWORK = ALL_ADDRESSES.map((address) => (address === HALL.address ? HALL : { address }));

async function startReplacing(nodes = [HALL]) {
    setCameraPermission('granted');
    const world = await launchHomeWith(nodes, { spares: SPARES });
    world.gateway.nodeAt(1).dead = true;
    await tap(/Hall/);
    await tap('Replace device');
    await tap('Scan QR');
    return world;
}

async function scanReplacement(nodes) {
    const world = await startReplacing(nodes);
    await scan(SPARE);
    return world;
}

test('a full network says so before any scanning', async () => {
    await openAddSheet(FULL_NETWORK);

    expect(await see('This network is full')).toBeOnTheScreen();
    expect(screen.queryByText('Scan QR')).toBeNull();
});

test('a dead unit can be replaced on a full network', async () => {
    const { network } = await scanReplacement(FULL_NETWORK);

    await tap('Replace');

    await see('Hall is online');
    expect(network.deviceAt(1)).toMatchObject({ hwId: SPARE.hwId, name: 'Hall' });
});

test('closing the scanner goes back to the device', async () => {
    await startReplacing();

    await tap('Close');

    expect(await see('Replace device')).toBeVisible();
});

test('nothing is unbonded before the confirmation', async () => {
    const { gateway } = await scanReplacement();

    await see('Replace device?');
    await wait(1000);

    expect(bondRequests(gateway)).toEqual([]);
});

test('a replacement that failed is still a replacement when its label is scanned from Home', async () => {
    const { gateway } = await scanReplacement();
    gateway.faults.set('bond.smart', 'refuse', { code: 'bond_failed', times: 1 });
    await tap('Replace');
    await see('The old unit is unbonded, and still has its name and readings.');
    await tap('Close');

    await tap('Add device');
    await tap('Scan QR');
    await scan(SPARE);
    await tap('Replace');

    await see('Hall is online');
    expect(gateway.nodeAt(1).hwId).toBe(SPARE.hwId);
});

test('a full network has no room to replace a unit that has lost its address', async () => {
    const { gateway } = await startReplacing(FULL_NETWORK);

    gateway.removeNode(1);
    gateway.addUnit({ address: 1 });

    expect(await see('This network is full')).toBeVisible();
});

test('a second replacement for the same device says why it cannot go on', async () => {
    const { gateway } = await scanReplacement();
    gateway.faults.set('unbond', 'slow');
    await tap('Replace');
    await tap('Leave it running');

    await tap(/Address 1 /);
    await tap('Replace device');
    await tap('Scan QR');
    await scan(SECOND_SPARE);

    expect(await see('Another unit is already taking its place')).toBeVisible();
});

test("an unbonded unit's own label bonds it again, rather than replacing it with itself", async () => {
    const { gateway } = await startReplacing();
    const hall = gateway.nodeAt(1);
    gateway.removeNode(1);
    await wait(5000);

    await scan(hall);

    expect(await see('Confirm device')).toBeVisible();
});
