import { devicesOf, openQueueWith, SPARE } from '../../support/bonding';
import { passTime, until, waitOut } from '../../support/time';
import { readingsOf, restart } from '../../support/world';

const OLD = { address: 7, hwId: 'DEAD0001', name: 'Hall', sensors: [{ quantity: 'temperature', value: 18 }] };
const REPLACED = [
    { hwId: SPARE.hwId, address: 7, name: 'Hall' },
    { hwId: OLD.hwId, address: null, name: 'Device DEAD0001' },
];

async function openWithOldUnit() {
    const world = await openQueueWith([OLD]);
    const old = world.network.deviceAt(7);
    return { ...world, old, replace: () => world.bond(SPARE, { replacesId: old.id }) };
}

test('the new unit takes the address and name', async () => {
    const { network, replace } = await openWithOldUnit();

    await replace();

    expect(devicesOf(network)).toMatchObject(REPLACED);
});

test('the old unit keeps its readings', async () => {
    const { network, old, replace } = await openWithOldUnit();

    await replace();

    expect(await readingsOf(network, network.findDevice(old.id).sensors[0])).toEqual([18]);
});

test.each([
    ['a unit that answers is told to leave', false, [undefined]],
    ['a dead unit is then removed from the coordinator only', true, [undefined, true]],
])('%s', async (_, dead, coordinatorOnly) => {
    const { gateway, replace } = await openWithOldUnit();
    gateway.nodeAt(7).dead = dead;

    await replace();

    expect(gateway.requestsFor('unbond').map(({ args }) => args.coordinatorOnly)).toEqual(coordinatorOnly);
});

test.each([
    ['unbond', 'refuse'],
    ['unbond', 'drop'],
    ['bond.smart', 'refuse'],
    ['bond.smart', 'drop'],
])('when %s meets the fault "%s", the old unit keeps its name and readings', async (command, fault) => {
    const { gateway, network, replace } = await openWithOldUnit();
    gateway.faults.set(command, fault, { code: 'busy' });

    await replace();

    expect(devicesOf(network)).toMatchObject([
        { hwId: OLD.hwId, name: 'Hall', sensors: [{ lastValue: 18 }] },
    ]);
});

test('a dead unit is replaced on a gateway that says nothing about it', async () => {
    const { gateway, network, replace } = await openWithOldUnit();
    gateway.faults.set('unbond', 'silent', { times: 1 });

    await replace();

    expect(devicesOf(network)).toMatchObject(REPLACED);
});

test('the key is given up if the link drops while the old unit is unbonded', async () => {
    const { gateway, replace } = await openWithOldUnit();
    gateway.faults.set('unbond', 'dropAfter');

    expect(await replace()).toMatchObject({ state: 'failed', error: { kind: 'offline' } });

    expect(gateway.requestsFor('bond.smart')).toEqual([]);
});

test('a second try finishes a replacement whose bond failed', async () => {
    const { gateway, network, replace } = await openWithOldUnit();
    gateway.faults.set('bond.smart', 'refuse', { times: 1 });
    await replace();

    await replace();

    expect(devicesOf(network)).toMatchObject(REPLACED);
});

test('the old unit stays bonded if its address has gone to another device', async () => {
    const { gateway, network, replace } = await openWithOldUnit();
    gateway.moveNode(7, 9);
    gateway.addUnit({ address: 7 });
    await waitOut(network.refresh());

    await replace();

    expect(gateway.requestsFor('unbond')).toEqual([]);
});

test('the name is handed over even if the app is killed during the bond', async () => {
    const world = await openWithOldUnit();
    world.gateway.faults.set('bond.smart', 'slow', { delayMs: 3000 });
    world.add(SPARE, { replacesId: world.old.id });
    await until(() => world.gateway.requestsFor('bond.smart').length === 1);

    const { network } = await restart(world);
    await passTime(10_000);

    expect(devicesOf(network)).toMatchObject(REPLACED);
});
