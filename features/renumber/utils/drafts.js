// Each way of renumbering, as a draft of { title, targets } for the planner.
import { COORDINATOR_ADDRESS, MAX_NAME_LENGTH } from '../../../constants/limits';
import { freeAddresses } from '../../../utils/addresses';
import { byAddress } from '../../../utils/devices';
import { nameKey } from '../../../utils/names';
import { indexByHwId } from './planner';

const collator = new Intl.Collator();
// Numbers of equal length sort by size, which puts "Room 2" before "Room 10".
const sortKey = ({ name }) =>
    nameKey(name).replace(/\d+/g, (digits) => digits.padStart(MAX_NAME_LENGTH, '0'));

const ORDERS = {
    address: byAddress,
    name: (first, second) => collator.compare(sortKey(first), sortKey(second)) || byAddress(first, second),
};

function inOrder(selected, order) {
    return order === 'selection' ? selected : [...selected].sort(ORDERS[order]);
}

export function swapDraft(first, second) {
    return {
        title: 'Swap',
        targets: [
            { hwId: first.hwId, target: second.address },
            { hwId: second.hwId, target: first.address },
        ],
    };
}

// Packs the `selected` devices, in their present order, against the device below them. Any other device
// among them keeps its address and is stepped over.
export function closeGapsDraft(selected, devices) {
    const selectedWith = indexByHwId(selected);
    const others = devices.filter((device) => !selectedWith.has(device.hwId));
    const ordered = inOrder(selected, 'address');
    const below = others.map(({ address }) => address).filter((address) => address < ordered[0].address);
    const floor = Math.max(COORDINATOR_ADDRESS, ...below);
    const places = freeAddresses(others).filter((address) => address > floor);
    return {
        title: 'Close gaps',
        targets: ordered.map(({ hwId }, position) => ({ hwId, target: places[position] })),
    };
}

// `order` is 'address', 'name', or 'selection' for the order that `selected` is in.
export function numberFromDraft(selected, firstAddress, order) {
    return {
        title: `Number from ${firstAddress}`,
        targets: inOrder(selected, order).map(({ hwId }, position) => ({
            hwId,
            target: firstAddress + position,
        })),
    };
}

// The drafts below follow on from a plan that was started, whose `entries` hold { hwId, origin, target }.
// A device that has been unbonded since is left out, or it would block the rest for good.
function targetsAt(end, entries, devices) {
    const bonded = indexByHwId(devices);
    return entries
        .filter(({ hwId }) => bonded.has(hwId))
        .map((entry) => ({ hwId: entry.hwId, target: entry[end] }));
}

// A device that has just failed goes last, or it would stop the plan again before any other had moved.
export function resumeDraft(entries, devices, failedHwId) {
    const others = entries.filter(({ hwId }) => hwId !== failedHwId);
    const failed = entries.filter(({ hwId }) => hwId === failedHwId);
    const targets = targetsAt('target', [...others, ...failed], devices);
    return { title: 'Resume', targets, settlesUnfinished: true };
}

export function putBackDraft(entries, devices) {
    return { title: 'Put back', targets: targetsAt('origin', entries, devices), settlesUnfinished: true };
}

export function undoDraft(entries, devices) {
    return { title: 'Undo', targets: targetsAt('origin', entries, devices) };
}
