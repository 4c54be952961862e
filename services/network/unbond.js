import { isBonded } from '../../utils/devices';
import { idsOf } from '../../utils/ids';
import { deleteDevices, markForRemoval } from '../database/devices';
import { GatewayError } from '../gateway/errors';

// Takes a device off the gateway, and only then off the phone.
// With `keepRecord` it stays on the phone as "No longer bonded".
export async function unbondDevice(network, deviceId, { coordinatorOnly, keepRecord, onChecking } = {}) {
    let hasTimedOut = false;
    const send = (gateway) =>
        gateway.unbond(network.deviceToAddress(deviceId), { coordinatorOnly }).catch((error) => {
            hasTimedOut = error.kind === 'timeout';
            throw error;
        });

    try {
        await network.change({
            intend: () => network.saveDevices((sql) => markForRemoval(sql, keepRecord ? [] : [deviceId])),
            send,
            happened: () => !network.bondedDevices().some((device) => device.id === deviceId),
            onChecking,
        });
    } catch (error) {
        throw hasTimedOut ? new GatewayError(error.kind, { symptom: 'silent' }) : error;
    }
}

// Whether `unbondDevice` failed for want of the device's answer. Some gateways say so, and others just say
// nothing. A dropped link tells nothing about the device.
export function meansUnreachable(error) {
    return error?.code === 'node_unreachable' || error?.symptom === 'silent';
}

// Deletes devices that are no longer bonded. Sends nothing, and spares any that has come back meanwhile.
export function forgetDevices(network, deviceIds) {
    return network.saveDevices((sql) => {
        const { devices } = network.store.getState();
        const unbonded = devices.filter((device) => deviceIds.includes(device.id) && !isBonded(device));
        return deleteDevices(sql, idsOf(unbonded));
    });
}
