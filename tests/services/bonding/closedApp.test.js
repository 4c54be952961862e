import { bondQueueOf } from '../../../services/bonding/bondQueue';
import { bondsOf, devicesOf, openQueueWith, SECOND_SPARE, SPARE } from '../../support/bonding';
import { passTime, until } from '../../support/time';
import { restart } from '../../support/world';

const LOFT = { address: 8, name: 'Loft' };
const WRONG_KEY = { ...SPARE, key: SECOND_SPARE.key };

async function startBondingHall(fault) {
    const world = await openQueueWith();
    world.gateway.faults.set('bond.smart', fault);
    world.add(SPARE);
    await until(() => world.gateway.requestsFor('bond.smart').length === 1);
    return world;
}

async function killAndReopen(world) {
    const { network } = await restart(world);
    bondQueueOf(network);
    await passTime(40_000);
    return network;
}

test('a device that was bonding appears once, under the typed name', async () => {
    const network = await killAndReopen(await startBondingHall('slow'));

    expect(devicesOf(network)).toMatchObject([{ address: 7, name: 'Hall' }]);
});

test('a bond that fails while the app is closed is reported', async () => {
    const network = await killAndReopen(await startBondingHall('silent'));

    expect(bondsOf(network)).toMatchObject([{ name: 'Hall', state: 'failed' }]);
});

test('a device that was waiting is listed to be scanned again', async () => {
    const world = await startBondingHall('slow');
    world.add(SECOND_SPARE, LOFT);

    const network = await killAndReopen(world);

    expect(bondsOf(network)).toMatchObject([
        { name: 'Hall' },
        { ...LOFT, hwId: SECOND_SPARE.hwId, state: 'failed' },
    ]);
});

test('a device that was taken out is not listed', async () => {
    const world = await startBondingHall('slow');
    world.queue.remove(world.add(SECOND_SPARE, LOFT));

    expect(bondsOf(await killAndReopen(world))).toMatchObject([{ name: 'Hall' }]);
});

test('a failure that the user has not dealt with is still listed', async () => {
    const world = await openQueueWith();
    await world.bond(WRONG_KEY);

    expect(bondsOf(await killAndReopen(world))).toMatchObject([{ name: 'Hall', state: 'failed' }]);
});

test('a failure that was dismissed stays dismissed', async () => {
    const world = await openQueueWith();
    await world.bond(WRONG_KEY);
    world.queue.dismiss(['failed']);

    expect(bondsOf(await killAndReopen(world))).toEqual([]);
});
