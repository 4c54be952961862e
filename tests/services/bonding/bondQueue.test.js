import { suggestNext } from '../../../services/bonding/bonds';
import { bondsOf, devicesOf, openQueueWith, SECOND_SPARE, SPARE, SPARES } from '../../support/bonding';
import { until } from '../../support/time';
import { linkState } from '../../support/world';

const statesOf = (network) => bondsOf(network).map((bond) => bond.state);
const sentAddresses = (gateway) => gateway.requestsFor('bond.smart').map((request) => request.addr);
const addDesks = (add) =>
    SPARES.map((spare, position) => add(spare, { address: position + 1, name: `Desk 0${position + 1}` }));

test('bonds run in turn, each followed by one enumeration', async () => {
    const { gateway, add, finish } = await openQueueWith([], { realistic: true });

    addDesks(add);
    await finish();

    const onRadio = gateway.requests.filter(({ cmd }) => cmd !== 'status');
    expect(onRadio.map(({ cmd, addr }) => `${cmd} ${addr}`)).toEqual(
        [1, 2, 3].flatMap((address) => [`bond.smart ${address}`, `sensor.enumerate ${address}`]),
    );
});

test('a device that is added twice is bonded once', async () => {
    const { gateway, add, bond } = await openQueueWith();

    add(SPARE);
    await bond(SPARE);

    expect(sentAddresses(gateway)).toEqual([7]);
});

test('a device that is already bonded is refused', async () => {
    const { add, bond } = await openQueueWith();
    await bond(SPARE);

    expect(() => add(SPARE, { address: 8 })).toThrow('already_bonded');
});

test('the suggestion follows the last waiting device and skips what is taken', async () => {
    const { network, add } = await openQueueWith([{ address: 4, name: 'Desk 04' }]);

    addDesks(add);

    expect(suggestNext(devicesOf(network), bondsOf(network))).toEqual({ address: 5, name: 'Desk 05' });
});

test('a waiting device that is taken out is never sent', async () => {
    const { gateway, queue, add, finish } = await openQueueWith();

    queue.remove(addDesks(add)[1]);
    await finish();

    expect(sentAddresses(gateway)).toEqual([1, 3]);
});

test('a device that is already bonding cannot be taken out', async () => {
    const { network, queue, add } = await openQueueWith();

    queue.remove(add(SPARE));

    expect(statesOf(network)).toEqual(['bonding']);
});

test('one failure does not stop the rest', async () => {
    const { gateway, network, add, finish } = await openQueueWith();
    gateway.mesh.unitWithId(SECOND_SPARE.hwId).dead = true;

    addDesks(add);
    await finish();

    expect(statesOf(network)).toEqual(['bonded', 'failed', 'bonded']);
});

test('trying again takes the place of the failure', async () => {
    const { gateway, network, bond } = await openQueueWith();
    gateway.faults.set('bond.smart', 'refuse', { times: 1 });
    await bond(SPARE);

    await bond(SPARE, { name: 'Lobby' });

    expect(statesOf(network)).toEqual(['bonded']);
    expect(devicesOf(network)).toMatchObject([{ name: 'Lobby' }]);
});

test('devices that are waiting when the link drops are not sent when it is back', async () => {
    const { gateway, network, add, finish } = await openQueueWith();
    gateway.faults.set('bond.smart', 'dropAfter');

    addDesks(add);
    await finish();

    expect(statesOf(network)).toEqual(['bonded', 'failed', 'failed']);
    expect(sentAddresses(gateway)).toEqual([1]);
});

test('nothing is queued while the gateway is offline', async () => {
    const { gateway, network, add } = await openQueueWith();
    await gateway.stop();
    await until(() => linkState(network) === 'offline');

    expect(() => add(SPARE)).toThrow('offline');
});
