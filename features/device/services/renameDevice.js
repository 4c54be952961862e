import { setNames } from '../../../services/database/devices';
import { GatewayError } from '../../../services/gateway/errors';

// The name is stored on the phone and nothing is sent. Like every edit to a device, it is blocked offline.
export async function renameDevice(network, deviceId, name) {
    if (!network.isConnected()) throw new GatewayError('offline');
    await network.saveDevices((sql) => setNames(sql, [{ id: deviceId, name }]));
}
