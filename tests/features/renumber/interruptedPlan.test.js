// Cuts one plan off at every step, in every way.
import { createRandom } from '../../../dev/gateway/random';
import { renumberingOf } from '../../../features/renumber/services/renumbering';
import { putBackDraft, resumeDraft } from '../../../features/renumber/utils/drafts';
import { until, waitOut } from '../../support/time';
import { openNetworkWith, restart } from '../../support/world';
import {
    addressesOn,
    draftOf,
    expectAgreement,
    expectOwnReadings,
    reconnected,
    roomsAt,
    settleWith,
} from './support';

// A cycle of three and a chain of two: six steps, one of them to a spare address.
const MOVES = { 1: 2, 2: 3, 3: 1, 5: 6, 6: 7 };
const ORIGINS = Object.keys(MOVES).map(Number);
const TARGETS = Object.values(MOVES);
const STEPS = [1, 2, 3, 4, 5, 6];

const start = ({ network }) => renumberingOf(network).start(draftOf(network, MOVES));
const reachStep = ({ gateway }, step) => until(() => gateway.requestsFor('renumber').length === step);

const gatewayFault = (kind) => async (world, step) => {
    world.gateway.faults.set('renumber', kind, { after: step - 1, times: 1 });
    await waitOut(start(world));
    return world;
};

const killedApp = (kind) => async (world, step) => {
    world.gateway.faults.set('renumber', kind, { after: step - 1, times: 1 });
    start(world);
    await reachStep(world, step);
    return restart(world);
};

async function anotherPhone(world, step) {
    const random = createRandom(step);
    world.gateway.faults.set('renumber', 'slow', { after: step - 1, times: 1, delayMs: 1000 });
    const running = start(world);
    await reachStep(world, step);
    world.gateway.moveNode(random.pick(addressesOn(world.gateway)), random.between(100, 200));
    await waitOut(running);
    return world;
}

describe.each([
    ['a lost request', gatewayFault('silent')],
    ['a lost reply', gatewayFault('loseReply')],
    ['a late reply', gatewayFault('late')],
    ['a move made after its timeout', gatewayFault('slow')],
    ['a refusal', gatewayFault('refuse')],
    ['a link dropped before the move', gatewayFault('drop')],
    ['a link dropped after the move', gatewayFault('dropAfter')],
    ['an app killed before the move', killedApp('silent')],
    ['an app killed after the move', killedApp('loseReply')],
    ['another phone moving a device', anotherPhone],
])('after %s', (_, interrupt) => {
    async function interruptedAt(step) {
        const world = await interrupt(await openNetworkWith(roomsAt(...ORIGINS), { seed: step }), step);
        await reconnected(world.network);
        return world;
    }

    test.each(STEPS)('at step %i, the phone agrees with the gateway', async (step) => {
        expectAgreement(await interruptedAt(step));
    });

    test.each(STEPS)('at step %i, no reading changes owner', async (step) => {
        await expectOwnReadings(await interruptedAt(step));
    });

    test.each(STEPS)('at step %i, resuming reaches the targets', async (step) => {
        const world = await interruptedAt(step);

        await settleWith(world.network, resumeDraft);

        expect(addressesOn(world.gateway)).toEqual(TARGETS);
        expectAgreement(world);
    });
});

test.each(STEPS)('a plan that was killed at step %i can be put back', async (step) => {
    const world = await killedApp('silent')(await openNetworkWith(roomsAt(...ORIGINS)), step);
    await reconnected(world.network);

    await settleWith(world.network, putBackDraft);

    expect(addressesOn(world.gateway)).toEqual(ORIGINS);
    expectAgreement(world);
});
