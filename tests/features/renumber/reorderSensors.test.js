import { reorderSensors } from '../../../features/renumber/services/reorderSensors';
import { passTime, until, waitOut } from '../../support/time';
import { openNetworkWith, restart } from '../../support/world';
import { expectAgreement, expectOwnReadings, reconnected, thermometer } from './support';

const BOILER = {
    address: 1,
    name: 'Boiler',
    sensors: [thermometer(60, { index: 3 }), thermometer(35, { index: 17 })],
};

function swapTwins(network) {
    const { id, sensors } = network.deviceAt(1);
    return reorderSensors(network, id, [sensors[1].id, sensors[0].id]);
}

const valuesOn = (network) => network.deviceAt(1).sensors.map((sensor) => sensor.lastValue);

test('a reorder deals out the indexes that the device has, then enumerates once', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);

    await waitOut(swapTwins(network));
    await passTime(10_000);

    const sensors = [
        { slot: 1, index: 3 },
        { slot: 0, index: 17 },
    ];
    expect(gateway.requests.filter(({ cmd }) => cmd !== 'status')).toMatchObject([
        { cmd: 'renumber', args: { sensors } },
        { cmd: 'sensor.enumerate' },
    ]);
});

test('a refused reorder changes nothing', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);
    gateway.faults.set('renumber', 'refuse');

    await expect(waitOut(swapTwins(network))).rejects.toMatchObject({ code: 'node_unreachable' });

    expect(valuesOn(network)).toEqual([60, 35]);
});

test('a reorder whose reply is lost is settled by enumerating', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);
    gateway.faults.set('renumber', 'loseReply');

    await waitOut(swapTwins(network));

    expect(valuesOn(network)).toEqual([35, 60]);
});

test('a reorder that never arrived says that nothing changed', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);
    gateway.faults.set('renumber', 'silent');

    await expect(waitOut(swapTwins(network))).rejects.toMatchObject({ kind: 'notCarriedOut' });
});

test('a reorder is not called done until the device has listed its sensors', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);
    gateway.faults.set('sensor.enumerate', 'refuse');

    await expect(waitOut(swapTwins(network))).rejects.toThrow('The new order is not confirmed');
});

test('an order that leaves a sensor out is not sent', async () => {
    const { gateway, network } = await openNetworkWith([BOILER]);
    const { id, sensors } = network.deviceAt(1);

    await expect(waitOut(reorderSensors(network, id, [sensors[1].id]))).rejects.toThrow(
        'The sensors have changed',
    );

    expect(gateway.requestsFor('renumber')).toEqual([]);
});

describe.each([
    ['with slots', false],
    ['without slots', true],
])('twin sensors, on a gateway that sends readings %s,', (_, minimalReadings) => {
    test.each(['silent', 'loseReply', 'late', 'slow', 'refuse', 'drop', 'dropAfter'])(
        'keep their own readings when the reorder meets the fault "%s"',
        async (kind) => {
            const world = await openNetworkWith([BOILER], { minimalReadings });
            world.gateway.faults.set('renumber', kind, { times: 1 });

            await waitOut(Promise.allSettled([swapTwins(world.network)]));

            expectAgreement(world);
            await expectOwnReadings(world);
            expect(world.gateway.requestsFor('renumber')).toHaveLength(1);
        },
    );

    test.each(['silent', 'loseReply', 'late', 'refuse', 'drop', 'dropAfter'])(
        'keep their own readings when the enumeration after it meets the fault "%s"',
        async (kind) => {
            const world = await openNetworkWith([BOILER], { minimalReadings });
            world.gateway.faults.set('sensor.enumerate', kind, { times: 1, delayMs: 5100 });

            await waitOut(Promise.allSettled([swapTwins(world.network)]));
            await reconnected(world.network);

            await expectOwnReadings(world);
            expectAgreement(world);
        },
    );

    test.each([
        ['before the reorder arrives', 'renumber', 'silent'],
        ['while the reorder is on the air', 'renumber', 'slow'],
        ['before the reply comes', 'renumber', 'loseReply'],
        ['before the enumeration', 'sensor.enumerate', 'silent'],
    ])('keep their own readings when the app is killed %s', async (moment, command, kind) => {
        const before = await openNetworkWith([BOILER], { minimalReadings });
        before.gateway.faults.set(command, kind, { times: 1, delayMs: 2000 });
        Promise.allSettled([swapTwins(before.network)]);
        await until(() => before.gateway.requestsFor(command).length === 1);

        const world = await restart(before);
        await reconnected(world.network);

        await expectOwnReadings(world);
        expectAgreement(world);
    });
});

test('twin sensors keep their own readings when another phone moves their device first', async () => {
    const other = { ...BOILER, address: 2, name: 'Other', sensors: [thermometer(1), thermometer(2)] };
    const world = await openNetworkWith([BOILER, other]);
    world.gateway.moveNode(1, 3);
    world.gateway.moveNode(2, 1);

    await expect(waitOut(swapTwins(world.network))).rejects.toMatchObject({ code: 'wrong_device' });

    expectAgreement(world);
    await expectOwnReadings(world);
});
