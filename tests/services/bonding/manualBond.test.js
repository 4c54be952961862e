import { bondsOf, devicesOf, openQueueWith, pressButton, SPARE } from '../../support/bonding';
import { passTime, until, waitOut } from '../../support/time';
import { restart } from '../../support/world';

const MANUAL = { source: 'manual' };

async function withButtonPressed(fault, faultOptions) {
    const world = await openQueueWith();
    pressButton(world.gateway, SPARE);
    if (fault) world.gateway.faults.set('bond.manual', fault, faultOptions);
    return world;
}

test('the device that answers is named, and its ID is learnt', async () => {
    const { network, bond } = await withButtonPressed();

    expect(await bond({}, MANUAL)).toMatchObject({ state: 'bonded', hwId: SPARE.hwId });

    expect(network.deviceAt(7).name).toBe('Hall');
});

test('it is named even if a heartbeat lists it before the reply comes', async () => {
    const { network, bond } = await withButtonPressed('late', { delayMs: 10_000 });

    await bond({}, MANUAL);

    expect(devicesOf(network)).toMatchObject([{ name: 'Hall' }]);
});

test('a device that has been here before keeps its own name', async () => {
    const { gateway, network, bond } = await openQueueWith();
    await bond(SPARE, { name: 'Boiler' });
    gateway.removeNode(7);
    await waitOut(network.refresh());
    pressButton(gateway, SPARE);

    await bond({}, MANUAL);

    expect(network.deviceAt(7).name).toBe('Boiler');
});

test('nothing is asked when another phone took the address', async () => {
    const { gateway, bond } = await withButtonPressed();
    gateway.addUnit({ address: 7 });

    expect(await bond({}, MANUAL)).toMatchObject({ state: 'failed', error: { code: 'address_in_use' } });
});

test("nothing is asked about another phone's device when the gateway was too busy to try", async () => {
    const { gateway, bond } = await withButtonPressed('refuse', { code: 'busy' });
    gateway.addUnit({ address: 7 });

    expect(await bond({}, MANUAL)).toMatchObject({ state: 'failed', error: { code: 'busy' } });
});

test('a device whose label failed and whose button worked is counted once', async () => {
    const { gateway, network, bond } = await withButtonPressed();
    gateway.faults.set('bond.smart', 'refuse', { code: 'bond_failed' });
    await bond(SPARE);

    await bond({}, { ...MANUAL, address: 8 });

    expect(bondsOf(network)).toMatchObject([{ address: 8, state: 'bonded' }]);
});

describe('when the reply is lost', () => {
    test('the user is asked before the device at the address is named', async () => {
        const { network, bond } = await withButtonPressed('loseReply');

        expect(await bond({}, MANUAL)).toMatchObject({ state: 'unconfirmed' });
        expect(network.deviceAt(7).name).toBe('Device 0A1B2C3D');
    });

    test('a device that the user confirms is named', async () => {
        const { network, queue, bond } = await withButtonPressed('loseReply');

        await queue.confirm((await bond({}, MANUAL)).id);

        expect(network.deviceAt(7).name).toBe('Hall');
    });

    test('a device that the user disowns is never named', async () => {
        const { network, queue, bond } = await withButtonPressed('loseReply');

        await queue.disown((await bond({}, MANUAL)).id);
        await waitOut(network.refresh());

        expect(network.deviceAt(7).name).toBe('Device 0A1B2C3D');
    });

    test('the question outlives the app', async () => {
        const world = await withButtonPressed('loseReply');
        world.add({}, MANUAL);
        await until(() => world.gateway.nodeAt(7));

        const { network } = await restart(world);
        await until(() => bondsOf(network).length > 0);
        await passTime(2000);

        expect(bondsOf(network)).toMatchObject([{ state: 'unconfirmed', hwId: SPARE.hwId, name: 'Hall' }]);
    });

    test('an empty address means that it failed', async () => {
        const { bond } = await withButtonPressed('silent');

        expect(await bond({}, MANUAL)).toMatchObject({ state: 'failed', error: { kind: 'notCarriedOut' } });
    });
});
