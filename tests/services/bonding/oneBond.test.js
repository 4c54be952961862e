import { setNames } from '../../../services/database/devices';
import { bondsOf, devicesOf, openQueueWith, SECOND_SPARE, SPARE } from '../../support/bonding';
import { passTime, waitOut } from '../../support/time';
import { readingsOf } from '../../support/world';

test('a bonded device is online under its name, with its first readings', async () => {
    const { network, bond } = await openQueueWith();

    expect(await bond(SPARE)).toMatchObject({ state: 'bonded' });

    expect(devicesOf(network)).toMatchObject([
        { address: 7, name: 'Hall', online: true, sensors: [{ lastValue: 20.4 }] },
    ]);
});

test('a new device is never shown under a default name first', async () => {
    const { network, bond } = await openQueueWith();
    const namesShown = new Set();
    network.store.subscribe(({ devices }) => devices.forEach(({ name }) => namesShown.add(name)));

    await bond(SPARE);

    expect([...namesShown]).toEqual(['Hall']);
});

test('a device with no name typed is called after its ID', async () => {
    const { network, bond } = await openQueueWith();

    await bond(SPARE, { name: ' ' });

    expect(network.deviceAt(7).name).toBe('Device 0A1B2C3D');
});

test.each(['loseReply', 'late', 'slow', 'dropAfter'])(
    'a bond that works despite the fault "%s" is sent once and keeps its name',
    async (fault) => {
        const { gateway, network, bond } = await openQueueWith();
        gateway.faults.set('bond.smart', fault);

        expect(await bond(SPARE)).toMatchObject({ state: 'bonded' });

        expect(devicesOf(network)).toMatchObject([{ address: 7, name: 'Hall' }]);
        expect(gateway.requestsFor('bond.smart')).toHaveLength(1);
    },
);

test.each(['silent', 'drop'])('a bond lost to the fault "%s" fails as not carried out', async (fault) => {
    const { gateway, bond } = await openQueueWith();
    gateway.faults.set('bond.smart', fault);

    expect(await bond(SPARE)).toMatchObject({ state: 'failed', error: { kind: 'notCarriedOut' } });
});

test("another phone's device at the address does not get the name", async () => {
    const { gateway, network, bond } = await openQueueWith();
    gateway.addUnit({ address: 7, hwId: 'FFFF0001' });

    expect(await bond(SPARE)).toMatchObject({ state: 'failed', error: { code: 'address_in_use' } });

    expect(network.deviceAt(7).name).toBe('Device FFFF0001');
});

describe('after a refusal', () => {
    async function refuseThenJoinAt(address) {
        const { gateway, network, bond } = await openQueueWith();
        await bond({ ...SPARE, key: SECOND_SPARE.key });
        await passTime(10_000);
        gateway.mesh.unitWithId(SPARE.hwId).address = address;
        await waitOut(network.refresh());
        return network;
    }

    test('a device that joins late all the same takes the typed name', async () => {
        expect(devicesOf(await refuseThenJoinAt(7))).toMatchObject([{ name: 'Hall' }]);
    });

    test('a device that joins late is no longer listed as failed', async () => {
        expect(bondsOf(await refuseThenJoinAt(7))).toMatchObject([{ state: 'bonded' }]);
    });

    test('a device that someone else bonds at another address does not take the name', async () => {
        expect(devicesOf(await refuseThenJoinAt(30))).toMatchObject([{ name: 'Device 0A1B2C3D' }]);
    });

    test('such a device is not reported under the name either', async () => {
        expect(bondsOf(await refuseThenJoinAt(30))).toMatchObject([{ address: 30, name: '' }]);
    });
});

test('a device that cannot be enumerated is kept, and enumerated later', async () => {
    const { gateway, network, bond } = await openQueueWith();
    gateway.faults.set('sensor.enumerate', 'refuse', { times: 1 });

    expect(await bond(SPARE)).toMatchObject({ state: 'bonded' });
    await passTime(32_000);

    expect(network.deviceAt(7).sensors).toHaveLength(1);
});

test('a device that was no longer bonded gets its name and readings back', async () => {
    const { gateway, network, bond } = await openQueueWith();
    await bond(SPARE);
    gateway.removeNode(7);
    await waitOut(network.refresh());

    await bond(SPARE, { address: 9, name: '' });

    expect(devicesOf(network)).toMatchObject([{ address: 9, name: 'Hall' }]);
    expect(await readingsOf(network, network.deviceAt(9).sensors[0])).toHaveLength(2);
});

test('a name that another device took during the bond is numbered', async () => {
    const { network, add, finish } = await openQueueWith([{ address: 1 }]);

    add(SPARE);
    await network.saveDevices((sql) => setNames(sql, [{ id: network.deviceAt(1).id, name: 'HALL' }]));
    await finish();

    expect(devicesOf(network)).toMatchObject([{ name: 'HALL' }, { name: 'Hall (2)' }]);
});
