import { markForRemoval } from '../../../services/database/devices';
import { forgetDevices } from '../../../services/network/unbond';
import { idsOf } from '../../../utils/ids';

// Unbonds every device, and deletes none that the gateway still lists.
// Resolves with whether the gateway is now empty.
export async function clearNetwork(network, { onChecking } = {}) {
    const isGatewayEmpty = () => network.bondedDevices().length === 0;

    await network.change({
        // A device that is already unlisted gets no mark, or it would go even if the gateway refused.
        intend: () => network.saveDevices((sql) => markForRemoval(sql, idsOf(network.bondedDevices()))),
        send: (gateway) => gateway.clearNetwork(),
        happened: isGatewayEmpty,
        onChecking,
    });
    if (!isGatewayEmpty()) return false;

    await forgetDevices(network, idsOf(network.store.getState().devices));
    return true;
}
