import { isBonded } from '../../utils/devices';
import { deleteDevices, markForRemoval } from '../database/devices';

// Takes a device off the gateway, and only then off the phone.
// With `keepRecord` it stays on the phone as "No longer bonded".
export function unbondDevice(network, deviceId, { coordinatorOnly, keepRecord = false, onChecking } = {}) {
    return network.change({
        intend: () => network.saveDevices((sql) => markForRemoval(sql, keepRecord ? [] : [deviceId])),
        send: (gateway) => gateway.unbond(network.deviceToAddress(deviceId), { coordinatorOnly }),
        happened: () => !network.bondedDevices().some((device) => device.id === deviceId),
        onChecking,
    });
}

// Deletes devices that are no longer bonded. Sends nothing, and spares any that has come back meanwhile.
export function forgetDevices(network, deviceIds) {
    return network.saveDevices((sql) => {
        const unbonded = network.store
            .getState()
            .devices.filter((device) => deviceIds.includes(device.id) && !isBonded(device));
        return deleteDevices(
            sql,
            unbonded.map((device) => device.id),
        );
    });
}
