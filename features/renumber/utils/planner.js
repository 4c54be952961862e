// `devices` are all the bonded devices of a network, and `targets` holds { hwId, target }.
import { LAST_ADDRESS } from '../../../constants/limits';
import { isUnderWay } from '../../../services/bonding/bonds';
import { addressProblem, ALL_ADDRESSES, freeAddresses } from '../../../utils/addresses';

export const indexByHwId = (items) => new Map(items.map((item) => [item.hwId, item]));

// The targets of the devices that are bonded and not there yet.
export function unmetTargets(devices, targets) {
    const deviceWith = indexByHwId(devices);
    return targets.filter(
        ({ hwId, target }) => deviceWith.has(hwId) && deviceWith.get(hwId).address !== target,
    );
}

function targetProblem(device, target) {
    if (target > LAST_ADDRESS) {
        return {
            title: `The plan runs past ${LAST_ADDRESS}`,
            text: `${device.name} would get address ${target}. Start lower, or renumber fewer devices.`,
        };
    }
    const problem = addressProblem(target, []);
    return problem && { title: `${device.name} cannot have that address`, text: `${problem}.` };
}

// A bond that is under way holds an address that the gateway still lists as free.
export function bondsProblem(bonds) {
    if (!bonds.some(isUnderWay)) return null;
    return {
        title: 'Devices are still being added',
        text: 'Their addresses are spoken for, so wait until they have bonded.',
    };
}

// Returns why the targets cannot be reached, as { title, text }, or null when they can.
export function planProblem(devices, targets) {
    const deviceWith = indexByHwId(devices);
    const targetOf = indexByHwId(targets);
    const bystanders = devices.filter((device) => !targetOf.has(device.hwId));
    const claimants = new Map();

    for (const { hwId, target } of targets) {
        const device = deviceWith.get(hwId);
        if (!device) {
            return {
                title: `Device ${hwId} is not bonded`,
                text: 'The gateway does not list it. Plan again without it.',
            };
        }
        const outOfRange = targetProblem(device, target);
        if (outOfRange) return outOfRange;
        if (targetOf.get(hwId).target !== target || claimants.get(target) === device) {
            return { title: `${device.name} is in the plan twice`, text: 'Give each device one address.' };
        }
        if (claimants.has(target)) {
            return {
                title: `Address ${target} is given twice`,
                text: `${claimants.get(target).name} and ${device.name} cannot both have it.`,
            };
        }
        const clash = addressProblem(target, bystanders);
        if (clash) {
            return {
                title: clash,
                text: `It is not in this plan, so ${device.name} cannot move there. Include it, move it first or choose other addresses.`,
            };
        }
        claimants.set(target, device);
    }

    if (freeAddresses(devices).length === 0 && unmetTargets(devices, targets).length > 0) {
        return {
            title: `All ${LAST_ADDRESS} addresses are in use`,
            text: 'Devices change places by way of a spare address, so one must be freed first. Hopwise never unbonds a device to make room.',
        };
    }
    return null;
}

// The fewest moves that reach targets with no `planProblem`: one for each device that changes, and one
// more for each cycle. Returns steps of { hwId, from, to, parks }; one that `parks` goes to a spare address.
export function planMoves(devices, targets) {
    const deviceWith = indexByHwId(devices);
    const addressOf = new Map(devices.map((device) => [device.hwId, device.address]));
    const used = new Set(addressOf.values());
    const steps = [];
    const isOffline = ({ hwId }) => !deviceWith.get(hwId).online;
    const unmet = unmetTargets(devices, targets);
    // Offline devices go last, so that one that fails holds up as few others as possible.
    let waiting = [...unmet.filter((entry) => !isOffline(entry)), ...unmet.filter(isOffline)];

    function move({ hwId, target }, to) {
        const from = addressOf.get(hwId);
        steps.push({ hwId, from, to, parks: to !== target });
        used.delete(from);
        used.add(to);
        addressOf.set(hwId, to);
    }

    while (waiting.length > 0) {
        const ready = waiting.find(({ target }) => !used.has(target));
        if (ready) {
            move(ready, ready.target);
            waiting = waiting.filter((entry) => entry !== ready);
        } else {
            // Only cycles are left. Here an offline device goes first: if it fails, nothing is left parked.
            const parked = waiting.find(isOffline) ?? waiting[0];
            // The highest free address is the last that anyone would be offered for a new device.
            move(parked, ALL_ADDRESSES.filter((address) => !used.has(address)).at(-1));
        }
    }
    return steps;
}

// The steps that bring a device to its target: one for each device that moves.
export const arrivalsIn = (steps) => steps.filter((step) => !step.parks);
