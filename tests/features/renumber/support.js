import { renumberingOf } from '../../../features/renumber/services/renumbering';
import { bondQueueOf } from '../../../services/bonding/bondQueue';
import { until, waitOut } from '../../support/time';
import { linkState, readingsOf } from '../../support/world';

export const thermometer = (value, fields) => ({ quantity: 'temperature', value, ...fields });

// Nodes named after their first address. Each always reads that number, so a stray reading stands out.
export const roomsAt = (...addresses) =>
    addresses.map((address) => ({ address, name: `Room ${address}`, sensors: [thermometer(address)] }));

// `moves` maps present addresses to new ones.
export function draftOf(network, moves) {
    const targets = Object.entries(moves).map(([from, target]) => ({
        hwId: network.deviceAt(Number(from)).hwId,
        target,
    }));
    return { title: 'New addresses', targets };
}

// Queues a bond for a new unit, which takes the gateway 5 s.
export function queueBond({ gateway, network }, address) {
    const { hwId, key } = gateway.addUnit({});
    gateway.faults.set('bond.smart', 'slow', { delayMs: 5000 });
    bondQueueOf(network).add({ source: 'qr', hwId, key, address, name: `Room ${address}` });
}

export const runDraft = (network, draft) => waitOut(renumberingOf(network).start(draft));

// Runs the draft that `makeDraft` makes of the unfinished renumbering.
export async function settleWith(network, makeDraft) {
    const unfinished = await renumberingOf(network).load();
    return runDraft(network, makeDraft(unfinished, network.bondedDevices()));
}

// The gateway's addresses, in the order that its nodes were given.
export const addressesOn = (gateway) => gateway.mesh.units.map((unit) => unit.address);

export const reconnected = (network) => until(() => linkState(network) === 'connected');

const layoutOf = (devices) =>
    Object.fromEntries(
        devices.map(({ hwId, name, address, sensors }) => [
            hwId,
            { name, address, indexes: Object.fromEntries(sensors.map(({ slot, index }) => [slot, index])) },
        ]),
    );

export function expectAgreement({ gateway, network }) {
    expect(layoutOf(network.bondedDevices())).toEqual(layoutOf(gateway.mesh.nodes()));
}

// Reads every device, then checks that each sensor's history holds its own value and no other.
export async function expectOwnReadings({ gateway, network }) {
    for (const { id, hwId } of network.bondedDevices()) {
        await waitOut(network.readDevice(id));
        for (const sensor of network.findDevice(id).sensors) {
            const { value } = gateway.mesh.unitWithId(hwId).sensors[sensor.slot];
            const readings = await readingsOf(network, sensor);
            expect(readings.length).toBeGreaterThan(1);
            expect(new Set(readings)).toEqual(new Set([value]));
        }
    }
}
