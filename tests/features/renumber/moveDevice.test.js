import { moveDevice } from '../../../features/renumber/services/moveDevice';
import { setOutput } from '../../../services/network/outputs';
import { passTime, until, waitOut } from '../../support/time';
import { openNetworkWith, readingsOf } from '../../support/world';
import { addressesOn, queueBond, roomsAt, thermometer } from './support';

const HALL = { address: 1, name: 'Hall', sensors: [thermometer(20)], outputs: [{ kind: 'switch' }] };
const move = (network, from, to, options) => moveDevice(network, network.deviceAt(from).id, to, options);

test('a device takes its name, sensors, outputs and readings to its new address', async () => {
    const { network } = await openNetworkWith([HALL]);
    const { sensors, outputs } = network.deviceAt(1);

    await waitOut(move(network, 1, 9));

    expect(network.deviceAt(9)).toMatchObject({ name: 'Hall', sensors, outputs });
    expect(await readingsOf(network, sensors[0])).toEqual([20]);
});

test('a device that seemed offline is online once it has moved', async () => {
    const { network } = await openNetworkWith([HALL]);
    await until(() => !network.deviceAt(1).online, { withinMs: 200_000 });

    await waitOut(move(network, 1, 9));
    await passTime(1000);

    expect(network.deviceAt(9).online).toBe(true);
});

test('a move onto a used address is not sent', async () => {
    const { gateway, network } = await openNetworkWith([HALL, ...roomsAt(2)]);

    await expect(waitOut(move(network, 2, 1))).rejects.toThrow('Address 1 is used by Hall');

    expect(gateway.requestsFor('renumber')).toEqual([]);
});

test('a move onto the address of a queued bond is not sent', async () => {
    const world = await openNetworkWith([HALL]);
    queueBond(world, 8);
    queueBond(world, 9);

    await expect(waitOut(move(world.network, 1, 9))).rejects.toThrow('Address 9 is used by Room 9');

    expect(world.gateway.requestsFor('renumber')).toEqual([]);
});

test('a move that the gateway refuses changes nothing', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    gateway.faults.set('renumber', 'refuse');

    await expect(waitOut(move(network, 1, 9))).rejects.toMatchObject({ code: 'node_unreachable' });

    expect(network.deviceAt(1).name).toBe('Hall');
});

test('a move whose reply is lost is not sent again', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    gateway.faults.set('renumber', 'loseReply');

    await waitOut(move(network, 1, 9));

    expect(gateway.requestsFor('renumber')).toHaveLength(1);
});

test('the caller is told when a move is being checked', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const onChecking = jest.fn();
    gateway.faults.set('renumber', 'loseReply');

    await waitOut(move(network, 1, 9, { onChecking }));

    expect(onChecking).toHaveBeenCalled();
});

test('a stale list never moves the device that has taken the address', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2));
    gateway.moveNode(1, 3);
    gateway.moveNode(2, 1);

    await expect(waitOut(move(network, 1, 9))).rejects.toMatchObject({ code: 'wrong_device' });

    expect(addressesOn(gateway)).toEqual([3, 1]);
});

test('a read that waited behind a move goes to the new address', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);

    await waitOut(Promise.all([move(network, 1, 9), network.readDevice(network.deviceAt(1).id)]));

    expect(gateway.requestsFor('sensor.read')).toMatchObject([{ addr: 9, outcome: 'ok' }]);
});

test('a switch that waited behind a move goes to the new address', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);

    await waitOut(Promise.all([move(network, 1, 9), setOutput(network, network.deviceAt(1).outputs[0], 1)]));

    expect(gateway.requestsFor('output.set')).toMatchObject([{ addr: 9, outcome: 'ok' }]);
});
