// What a plan's list says of each device: its journey, and a { status, text } that says how it stands.
import { defaultDeviceName } from '../../../utils/names';
import { indexByHwId } from './planner';

const NOT_BONDED = { status: 'failed', text: 'Not bonded' };

const stays = ({ from, to }) => from === to;

// In the order of the new addresses, which is how a user checks a plan. Devices that stay come last.
// `via` is the spare address where a device is parked on its way.
export function journeysOf(devices, targets, steps) {
    const deviceWith = indexByHwId(devices);
    const parkingOf = indexByHwId(steps.filter((step) => step.parks));
    const journeys = targets.map(({ hwId, target }) => ({
        hwId,
        name: deviceWith.get(hwId)?.name ?? defaultDeviceName(hwId),
        from: deviceWith.get(hwId)?.address ?? null,
        via: parkingOf.get(hwId)?.to ?? null,
        to: target,
    }));
    journeys.sort((first, second) => first.to - second.to);
    return [...journeys.filter((journey) => !stays(journey)), ...journeys.filter(stays)];
}

function prospectOf({ via, to }, device) {
    if (!device) return NOT_BONDED;
    if (device.address === to) return { status: 'planned', text: 'Stays' };
    if (!device.online) return { status: 'offline', text: via ? `Offline, via ${via}` : 'Offline' };
    return { status: 'planned', text: via ? `Via ${via}` : '' };
}

// `address` is where the device is now, if anywhere.
export function progressOf({ hwId, from, via, to }, address, run) {
    if (!address) return NOT_BONDED;

    const isRunning = run.state === 'running';
    if (hwId === run.activeHwId) {
        if (isRunning) return { status: 'moving', text: run.isChecking ? 'Checking…' : 'Moving…' };
        if (address === via) return { status: 'failed', text: `Failed, parked at ${via}` };
        return { status: 'failed', text: `Failed, ${address === from ? 'still' : 'now'} at ${address}` };
    }
    if (address === to) return { status: 'moved', text: from === to ? 'Stays' : 'Moved' };
    if (address === via) return { status: 'parked', text: `Parked at ${via}` };
    if (address !== from) return { status: 'strayed', text: `Now at ${address}` };
    return { status: 'waiting', text: isRunning ? 'Waiting' : `Still at ${from}` };
}

export function previewRows(devices, targets, steps) {
    const deviceWith = indexByHwId(devices);
    return journeysOf(devices, targets, steps).map((journey) => ({
        ...journey,
        ...prospectOf(journey, deviceWith.get(journey.hwId)),
    }));
}

const needsAttention = (row) => ['failed', 'parked', 'strayed'].includes(row.status);

// Those that need attention come first.
export function resultRows(run, devices) {
    const deviceWith = indexByHwId(devices);
    const rows = run.journeys.map((journey) => ({
        ...journey,
        ...progressOf(journey, deviceWith.get(journey.hwId)?.address, run),
    }));
    return [...rows.filter(needsAttention), ...rows.filter((row) => !needsAttention(row))];
}
