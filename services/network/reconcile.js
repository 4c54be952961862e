import { isBonded } from '../../utils/devices';
import { idsOf } from '../../utils/ids';
import { defaultDeviceName } from '../../utils/names';
import { fulfilStoredNames } from '../bonding/storedNames';
import {
    deleteDevices,
    insertDevices,
    markUnbonded,
    setAddresses,
    unmarkForRemoval,
} from '../database/devices';

// Makes the stored `devices` agree with the `nodes` that the gateway lists, matching them by hwId.
// This is the only code that writes an address. Returns the ids of the devices that changed.
//
// `settled` means that no command is on its way or running, so an intention that the list does not
// fulfil never will be.
export async function reconcile(sql, { networkId, devices, nodes, settled }) {
    const listedAddress = new Map(nodes.map((node) => [node.hwId, node.address]));
    const storedHwIds = new Set(devices.map((device) => device.hwId));
    const takenNameKeys = new Set(devices.map((device) => device.nameKey));

    const listed = devices.filter((device) => listedAddress.has(device.hwId));
    const unlisted = devices.filter((device) => !listedAddress.has(device.hwId));

    const removed = unlisted.filter((device) => device.markedForRemoval);
    const lost = unlisted.filter((device) => !device.markedForRemoval && isBonded(device));
    const notRemoved = listed.filter((device) => device.markedForRemoval && settled);
    const moves = listed
        .filter((device) => device.address !== listedAddress.get(device.hwId))
        .map((device) => ({ id: device.id, address: listedAddress.get(device.hwId) }));
    const newcomers = nodes
        .filter((node) => !storedHwIds.has(node.hwId))
        .map((node) => ({ ...node, name: defaultDeviceName(node.hwId, takenNameKeys) }));

    return [
        ...(await deleteDevices(sql, idsOf(removed))),
        ...(await markUnbonded(sql, idsOf(lost))),
        ...(await unmarkForRemoval(sql, idsOf(notRemoved))),
        ...(await setAddresses(sql, moves)),
        ...(await insertDevices(sql, networkId, newcomers)),
        ...(await fulfilStoredNames(sql, { networkId, nodes, settled })),
    ];
}
