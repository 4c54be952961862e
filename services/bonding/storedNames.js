// The part of reconciling that gives each newly bonded device the name that was typed for it.
import { deviceWithId, isBonded } from '../../utils/devices';
import { defaultDeviceName, freeName, givenName, nameHolder, nameKeysOf } from '../../utils/names';
import { listDeviceNames } from '../database/deviceLookups';
import { setNames } from '../database/devices';
import { deletePendingBond, listPendingBonds, markSettled, setFoundHwId } from '../database/pendingBonds';

function renamesFor({ source, hwId, name, replacesId }, devices) {
    const device = deviceWithId(devices, hwId);
    if (!device || name === '') return [];
    // Nobody knew which device would answer the button, so one that has been here before keeps its name.
    if (source === 'manual' && !replacesId && givenName(device)) return [];

    const others = devices.filter((other) => other !== device);
    const holder = nameHolder(name, others);
    const isHandedOver = holder && holder.id === replacesId && !isBonded(holder);
    if (!isHandedOver) return [{ id: device.id, name: freeName(name, nameKeysOf(others)) }];
    return [
        { id: device.id, name },
        { id: holder.id, name: defaultDeviceName(holder.hwId, nameKeysOf(devices)) },
    ];
}

// Returns the ids of the devices that were renamed.
export async function fulfilPendingBond(sql, pending) {
    await deletePendingBond(sql, pending.id);
    return setNames(sql, renamesFor(pending, await listDeviceNames(sql, pending.networkId)));
}

// A device can still join after the gateway has given up on it, so a failed bond keeps its name. But if
// it then turns up at another address, someone else has bonded it, perhaps in another room.
async function followKnownDevice(sql, pending, { nodes, settled }) {
    const node = nodes.find(({ hwId }) => hwId === pending.hwId);
    if (node && (pending.inFlight || node.address === pending.address)) {
        return fulfilPendingBond(sql, pending);
    }

    if (node) await deletePendingBond(sql, pending.id);
    else if (settled && pending.inFlight) await markSettled(sql, pending.id);
    return [];
}

// Whatever is at the address may be another phone's device, so it is only noted, for the user to confirm.
async function followUnknownDevice(sql, pending, nodes) {
    const node = nodes.find(({ hwId, address }) =>
        pending.foundHwId ? hwId === pending.foundHwId : address === pending.address,
    );
    if (!node) await deletePendingBond(sql, pending.id);
    else if (!pending.foundHwId) await setFoundHwId(sql, pending.id, node.hwId);
}

// Call once the stored devices agree with `nodes`. Returns the ids of the devices that were renamed.
export async function fulfilStoredNames(sql, { networkId, nodes, settled }) {
    const renamedIds = [];
    for (const pending of await listPendingBonds(sql, networkId)) {
        if (pending.hwId) renamedIds.push(...(await followKnownDevice(sql, pending, { nodes, settled })));
        else if (settled) await followUnknownDevice(sql, pending, nodes);
    }
    return renamedIds;
}
