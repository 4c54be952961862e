import { setNames } from '../../../services/database/devices';
import { GatewayError } from '../../../services/gateway/errors';
import { selectIsConnected } from '../../../services/network/store';

// The name is stored on the phone and nothing is sent. Like every edit to a device, it is blocked offline.
export async function renameDevice(network, deviceId, name) {
    if (!selectIsConnected(network.store.getState())) throw new GatewayError('offline');
    await network.saveDevices((sql) => setNames(sql, [{ id: deviceId, name }]));
}
