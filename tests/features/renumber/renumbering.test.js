import { renumberingOf } from '../../../features/renumber/services/renumbering';
import { putBackDraft, resumeDraft, undoDraft } from '../../../features/renumber/utils/drafts';
import { suggestNext } from '../../../services/bonding/bonds';
import { passTime, until, waitOut } from '../../support/time';
import { openNetworkWith, restart } from '../../support/world';
import { addressesOn, draftOf, queueBond, roomsAt, runDraft, settleWith } from './support';

const SWAP = { 1: 2, 2: 1 };
const runMoves = (network, moves) => runDraft(network, draftOf(network, moves));

// Room 1 is left parked at 239, and Room 2 has not moved.
async function openWithHalfASwap() {
    const world = await openNetworkWith(roomsAt(1, 2));
    world.gateway.faults.set('renumber', 'refuse', { after: 1, times: 1 });
    return { ...world, run: await runMoves(world.network, SWAP) };
}

test('a finished plan leaves nothing to resume', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2));

    await runMoves(network, SWAP);

    expect(addressesOn(gateway)).toEqual([2, 1]);
    expect(await renumberingOf(network).load()).toEqual([]);
});

test('a finished plan can be undone', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2, 3));
    const run = await runMoves(network, { 1: 2, 2: 3, 3: 1 });

    await runDraft(network, undoDraft(run.targets, network.bondedDevices()));

    expect(addressesOn(gateway)).toEqual([1, 2, 3]);
});

test('a plan is refused if its target was taken a moment before the start', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2, 3));
    gateway.moveNode(3, 9);

    await expect(runMoves(network, { 1: 8, 2: 9 })).rejects.toThrow('Address 9 is used by Room 3');

    expect(gateway.requestsFor('renumber')).toEqual([]);
});

test('a plan does not start while a queued bond holds an address', async () => {
    const world = await openNetworkWith(roomsAt(1));
    queueBond(world, 8);
    queueBond(world, 9);

    await expect(runMoves(world.network, { 1: 9 })).rejects.toThrow('Devices are still being added');

    expect(world.gateway.requestsFor('renumber')).toEqual([]);
});

test('a failed step stops the plan', async () => {
    const { gateway, run } = await openWithHalfASwap();

    expect(run).toMatchObject({ state: 'failed', done: 1, error: { code: 'node_unreachable' } });
    expect(addressesOn(gateway)).toEqual([239, 2]);
});

test('a plan that is told to stop ends after the step under way', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2));
    gateway.faults.set('renumber', 'slow', { delayMs: 1000 });
    const running = renumberingOf(network).start(draftOf(network, { 1: 11, 2: 12 }));
    await until(() => gateway.requestsFor('renumber').length === 1);

    renumberingOf(network).stopAfterStep();

    expect(await waitOut(running)).toMatchObject({ state: 'stopped', done: 1 });
    expect(addressesOn(gateway)).toEqual([11, 2]);
});

test('a plan does not carry on by itself when a dropped link comes back', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2));
    gateway.faults.set('renumber', 'dropAfter', { times: 1 });

    await runMoves(network, { 1: 11, 2: 12 });
    await passTime(10_000);

    expect(addressesOn(gateway)).toEqual([11, 2]);
});

test('a plan does not carry on by itself after a restart', async () => {
    const { gateway, network } = await restart(await openWithHalfASwap());

    await renumberingOf(network).load();
    await passTime(10_000);

    expect(addressesOn(gateway)).toEqual([239, 2]);
});

test('putting back returns to the first addresses, even after a resume that failed too', async () => {
    const { gateway, network } = await openWithHalfASwap();
    gateway.faults.set('renumber', 'refuse', { after: 1, times: 1 });
    await settleWith(network, resumeDraft);

    await settleWith(network, putBackDraft);

    expect(addressesOn(gateway)).toEqual([1, 2]);
});

test('a new plan does not overwrite an unfinished one', async () => {
    const { network } = await openWithHalfASwap();

    await expect(runMoves(network, { 2: 5 })).rejects.toThrow('An earlier renumbering is unfinished');
});

test('a plan that is left as is stays forgotten after a restart', async () => {
    const world = await openWithHalfASwap();

    await renumberingOf(world.network).leaveAsIs();

    const { network } = await restart(world);
    expect(await renumberingOf(network).load()).toEqual([]);
});

test('a plan that was completed from elsewhere is forgotten', async () => {
    const { gateway, network } = await openWithHalfASwap();
    gateway.moveNode(2, 1);
    gateway.moveNode(239, 2);

    await passTime(5000);

    expect(renumberingOf(network).store.getState().unfinished).toEqual([]);
});

test('a second start while a plan runs is refused', async () => {
    const { network } = await openNetworkWith(roomsAt(1, 2));
    const draft = draftOf(network, SWAP);
    const running = renumberingOf(network).start(draft);

    await expect(renumberingOf(network).start(draft)).rejects.toThrow('A renumbering is running');

    await waitOut(running);
});

test('background reads wait until the plan has ended', async () => {
    const { gateway, network } = await openNetworkWith(roomsAt(1, 2), { realistic: true });

    await waitOut(Promise.all([renumberingOf(network).start(draftOf(network, SWAP)), network.readAll()]));

    const commands = gateway.requests.map(({ cmd }) => cmd).filter((cmd) => cmd !== 'status');
    expect(commands).toEqual(['renumber', 'renumber', 'renumber', 'sensor.read', 'sensor.read']);
});

describe('the address suggested for a new device', () => {
    const suggestedAddress = (network) => suggestNext(network.store.getState().devices, []).address;

    // Room 1 has left for 5, and Room 3 has yet to reach 2.
    async function openWithHalfAPlan() {
        const world = await openNetworkWith(roomsAt(1, 3));
        world.gateway.faults.set('renumber', 'refuse', { after: 1 });
        await runMoves(world.network, { 1: 5, 3: 2 });
        return world;
    }

    test('is not one that an unfinished plan needs to resume or go back', async () => {
        const { network } = await openWithHalfAPlan();

        expect(suggestedAddress(network)).toBe(4);
    });

    test('still spares those after a restart', async () => {
        const { network } = await restart(await openWithHalfAPlan());

        expect(suggestedAddress(network)).toBe(4);
    });

    test('is the lowest again once the plan is left as is', async () => {
        const { network } = await openWithHalfAPlan();

        await renumberingOf(network).leaveAsIs();

        expect(suggestedAddress(network)).toBe(1);
    });
});
