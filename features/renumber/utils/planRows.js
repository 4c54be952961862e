// What a plan's list says of each device: { hwId, name, from, to, status, text }.
import { indexByHwId } from './planner';

// In the order that the devices first move. Those that stay come last.
function journeys(targets, steps) {
    const firstStepOf = indexByHwId([...steps].reverse());
    const targetOf = indexByHwId(targets);
    const hwIds = new Set([...steps, ...targets].map(({ hwId }) => hwId));
    return [...hwIds].map((hwId) => {
        const step = firstStepOf.get(hwId);
        const to = targetOf.get(hwId).target;
        return { hwId, from: step?.from ?? to, via: step?.parks ? step.to : null, to };
    });
}

const NOT_BONDED = { status: 'failed', text: 'Not bonded' };

function prospectOf(device, { via, to }) {
    if (!device) return NOT_BONDED;
    if (device.address === to) return { status: 'planned', text: 'Stays' };
    if (!device.online) return { status: 'offline', text: via ? `Offline, via ${via}` : 'Offline' };
    return { status: 'planned', text: via ? `Via ${via}` : '' };
}

function progressOf(device, { from, via, to }, run) {
    if (!device) return NOT_BONDED;

    const { address } = device;
    const isRunning = run.state === 'running';
    if (device.hwId === run.activeHwId) {
        if (isRunning) return { status: 'moving', text: run.isChecking ? 'Checking…' : 'Moving…' };
        if (address === via) return { status: 'failed', text: `Failed, parked at ${via}` };
        return { status: 'failed', text: `Failed, ${address === from ? 'still' : 'now'} at ${address}` };
    }
    if (address === to) return { status: 'moved', text: from === to ? 'Stays' : 'Moved' };
    if (address === via) return { status: 'parked', text: `Parked at ${via}` };
    if (address !== from) return { status: 'strayed', text: `Now at ${address}` };
    return { status: 'waiting', text: isRunning ? 'Waiting' : `Still at ${from}` };
}

function toRows({ targets, steps }, devices, describe) {
    const deviceWith = indexByHwId(devices);
    return journeys(targets, steps).map((journey) => {
        const { hwId, from, to } = journey;
        const device = deviceWith.get(hwId);
        return { hwId, name: device?.name ?? `Device ${hwId}`, from, to, ...describe(device, journey) };
    });
}

// A refused plan has no steps, so `from` comes from the device itself.
export function previewRows(plan, devices) {
    return toRows(plan, devices, (device, journey) => ({
        from: device?.address ?? null,
        ...prospectOf(device, journey),
    }));
}

export function runRows(run, devices) {
    return toRows(run, devices, (device, journey) => progressOf(device, journey, run));
}
