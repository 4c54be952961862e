import { openQueueWith, pressButton, SPARE } from '../../support/bonding';
import { waitOut } from '../../support/time';
import { logOf, openNetworkWith } from '../../support/world';

const HALL = { address: 1, hwId: '0A000001' };
const LOFT = { address: 2, hwId: '0A000002' };

const readAddress = (network, address) => waitOut(network.readDevice(network.deviceAt(address).id));
const entriesFor = async (network, command) =>
    (await logOf(network)).filter((entry) => entry.command === command);

test('nothing is written while logging is off', async () => {
    const { network } = await openNetworkWith([HALL]);
    await network.saveRecord({ loggingOn: false });

    await readAddress(network, 1);

    expect(await entriesFor(network, 'sensor.read')).toEqual([]);
});

test('a request that is never answered is logged as a timeout', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    gateway.faults.set('sensor.read', 'silent');

    await expect(readAddress(network, 1)).rejects.toThrow();

    expect(await entriesFor(network, 'sensor.read')).toMatchObject([
        { direction: 'out' },
        { status: 'timeout' },
    ]);
});

test('an entry belongs to the device that held the address at the time', async () => {
    const { gateway, network } = await openNetworkWith([HALL, LOFT]);
    await readAddress(network, 1);

    gateway.moveNode(1, 9);
    gateway.moveNode(2, 1);
    await waitOut(network.refresh());
    await readAddress(network, 1);

    const hwIds = (await entriesFor(network, 'sensor.read')).map((entry) => entry.hwId);
    expect(hwIds).toEqual([HALL.hwId, HALL.hwId, LOFT.hwId, LOFT.hwId]);
});

test('a reply that comes after its device has moved still belongs to that device', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    gateway.faults.set('renumber', 'late', { delayMs: 6000 });

    await waitOut(network.onRadio((radio) => radio.moveDevice(HALL, 9)));

    expect(await entriesFor(network, 'renumber')).toMatchObject([{ hwId: HALL.hwId }, { hwId: HALL.hwId }]);
});

test('a bond belongs to the device that it adds', async () => {
    const { network, bond } = await openQueueWith();

    await bond(SPARE);

    expect(await entriesFor(network, 'bond.smart')).toMatchObject([
        { hwId: SPARE.hwId },
        { hwId: SPARE.hwId },
    ]);
});

test('the reply to a manual bond belongs to the device that answered', async () => {
    const { gateway, network, bond } = await openQueueWith();
    pressButton(gateway, SPARE);

    await bond({}, { source: 'manual' });

    expect(await entriesFor(network, 'bond.manual')).toMatchObject([{ hwId: null }, { hwId: SPARE.hwId }]);
});
