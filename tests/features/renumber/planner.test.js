import * as fc from 'fast-check';
import { fewestMoves } from '../../../dev/bench/fewestMoves';
import { planMoves, planProblem } from '../../../features/renumber/utils/planner';
import { ALL_ADDRESSES } from '../../../utils/addresses';

const devicesAt = (addresses) =>
    addresses.map((address) => ({ address, hwId: `ID${address}`, name: `Room ${address}`, online: true }));
const targetsOf = (moves) => Object.entries(moves).map(([from, target]) => ({ hwId: `ID${from}`, target }));

const shuffled = (items, length) => fc.shuffledSubarray(items, { minLength: length, maxLength: length });

// Up to 238 devices, some left out of the plan. The fewer free addresses it may use, the more cycles it has.
const plans = fc
    .record({
        addresses: shuffled(ALL_ADDRESSES, ALL_ADDRESSES.length),
        count: fc.integer({ min: 1, max: 238 }),
        leftOut: fc.nat(5),
        freeOnOffer: fc.nat(4),
    })
    .chain(({ addresses, count, leftOut, freeOnOffer }) => {
        const devices = devicesAt(addresses.slice(0, count));
        const selected = devices.slice(leftOut);
        return shuffled(addresses.slice(leftOut, count + freeOnOffer), selected.length).map((places) => ({
            devices,
            targets: selected.map(({ hwId }, position) => ({ hwId, target: places[position] })),
        }));
    });

function forEveryPlan(check) {
    const property = fc.property(plans, (plan) =>
        check({ ...plan, steps: planMoves(plan.devices, plan.targets) }),
    );
    fc.assert(property, { seed: 5, numRuns: 200 });
}

test('every plan reaches its targets and moves nothing else', () => {
    forEveryPlan(({ devices, targets, steps }) => {
        const before = devices.map(({ hwId, address }) => [hwId, address]);
        const reached = Object.fromEntries([...before, ...steps.map(({ hwId, to }) => [hwId, to])]);
        const wanted = Object.fromEntries([...before, ...targets.map(({ hwId, target }) => [hwId, target])]);
        expect(reached).toEqual(wanted);
    });
});

test('no plan moves a device onto a used address', () => {
    forEveryPlan(({ devices, steps }) => {
        const free = new Set(ALL_ADDRESSES);
        devices.forEach(({ address }) => free.delete(address));
        const clashes = [];
        for (const step of steps) {
            if (!free.delete(step.to)) clashes.push(step);
            free.add(step.from);
        }
        expect(clashes).toEqual([]);
    });
});

test('every plan has one move for each device that changes, and one for each cycle', () => {
    forEveryPlan(({ devices, targets, steps }) => {
        const addressOf = new Map(devices.map(({ hwId, address }) => [hwId, address]));
        const journeys = targets.map(({ hwId, target }) => [addressOf.get(hwId), target]);

        expect(steps).toHaveLength(fewestMoves(journeys));
    });
});

test('a plan that can be carried out is never refused', () => {
    forEveryPlan(({ devices, targets }) => {
        expect(planProblem(devices, targets)).toBeNull();
    });
});

test('a swap goes by way of the highest free address', () => {
    expect(planMoves(devicesAt([1, 2, 239]), targetsOf({ 1: 2, 2: 1 }))).toEqual([
        { hwId: 'ID1', from: 1, to: 238, parks: true },
        { hwId: 'ID2', from: 2, to: 1, parks: false },
        { hwId: 'ID1', from: 238, to: 2, parks: false },
    ]);
});

test('an offline device moves after those that do not depend on it', () => {
    const [first, second] = devicesAt([1, 2]);

    const steps = planMoves([{ ...first, online: false }, second], targetsOf({ 1: 11, 2: 12 }));

    expect(steps.map((step) => step.from)).toEqual([2, 1]);
});

test('a cycle starts with its offline device, so that a failure leaves nothing parked', () => {
    const [first, second] = devicesAt([1, 2]);

    const steps = planMoves([first, { ...second, online: false }], targetsOf({ 1: 2, 2: 1 }));

    expect(steps[0].hwId).toBe(second.hwId);
});

test.each([
    ['The plan runs past 239', targetsOf({ 1: 239, 2: 240 })],
    ['Room 1 cannot have that address', targetsOf({ 1: 0 })],
    ['Address 3 is used by Room 3', targetsOf({ 1: 2, 2: 3 })],
    ['Address 9 is given twice', targetsOf({ 1: 9, 2: 9 })],
    ['Device ID7 is not bonded', targetsOf({ 7: 9 })],
    ['Room 1 is in the plan twice', [...targetsOf({ 1: 8 }), ...targetsOf({ 1: 9 })]],
])('a plan is refused with "%s"', (title, targets) => {
    expect(planProblem(devicesAt([1, 2, 3]), targets).title).toBe(title);
});

test('a full network is told to free an address', () => {
    const problem = planProblem(devicesAt(ALL_ADDRESSES), targetsOf({ 1: 2, 2: 1 }));

    expect(problem.text).toContain('one must be freed');
});
