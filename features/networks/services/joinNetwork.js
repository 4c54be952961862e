import { findNetworkByGateway, insertNetwork } from '../../../services/database/networks';
import { visitGateway } from '../../../services/gateway/visit';
import { cleanName, defaultNetworkName } from '../../../utils/names';

// Saves the gateway's network, unless this phone already has it, and opens it.
export async function joinNetwork(app, { host, port, name }) {
    const status = await visitGateway(app.adapters.openSocket, { host, port });
    const networkId = await app.database.write(async (sql) => {
        const known = await findNetworkByGateway(sql, status.gatewayId);
        return (
            known?.id ??
            insertNetwork(sql, { ...status, host, port, name: cleanName(name) || defaultNetworkName(host) })
        );
    });
    return app.openNetwork(networkId);
}
