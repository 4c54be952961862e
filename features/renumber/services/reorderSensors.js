import { markForEnumeration } from '../../../services/database/devices';
import { GatewayError } from '../../../services/gateway/errors';
import { assignIndexes, changesIndex } from '../utils/sensorOrder';
import { RenumberError } from './errors';

const SENSORS_DIFFER = {
    title: 'The sensors have changed',
    text: 'The device lists its sensors differently now. Check the order, then save again.',
};
const UNCONFIRMED = {
    title: 'The new order is not confirmed',
    text: 'It was sent, but the device has not listed its sensors since. Read the device to see their order.',
};

function send(gateway, device, sensorIds) {
    const rows = assignIndexes(device.sensors, sensorIds);
    if (!rows) throw new RenumberError(SENSORS_DIFFER);
    return gateway.reorderSensors(
        device,
        rows.map(({ sensor, newIndex }) => ({ slot: sensor.slot, index: newIndex })),
    );
}

async function enumerate(network, deviceId) {
    try {
        await network.readDevice(deviceId, { enumerate: true });
    } catch (error) {
        throw error instanceof GatewayError ? new RenumberError(UNCONFIRMED) : error;
    }
    return network.deviceToAddress(deviceId).sensors;
}

// Puts a device's sensors in the order of `sensorIds`. Resolves once the device has listed them that way.
export function reorderSensors(network, deviceId, sensorIds, { onChecking } = {}) {
    return network.withoutBackgroundReads(async () => {
        const reply = await network.change({
            // From here until the device is enumerated, even after a restart, no reading is stored by index.
            intend: () => network.saveDevices((sql) => markForEnumeration(sql, [deviceId])),
            send: (gateway) => send(gateway, network.deviceToAddress(deviceId), sensorIds),
            onChecking,
        });

        const rows = assignIndexes(await enumerate(network, deviceId), sensorIds);
        if (rows && !rows.some(changesIndex)) return;
        throw reply ? new RenumberError(SENSORS_DIFFER) : new GatewayError('notCarriedOut');
    });
}
