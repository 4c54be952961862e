// Adds, edits and removes this phone's record of a network. Nothing here changes a gateway.
import {
    deleteNetwork,
    findNetworkByGateway,
    insertNetwork,
    updateNetwork,
} from '../../../services/database/networks';
import { reconcile } from '../../../services/network/reconcile';
import { formatEndpoint } from '../../../utils/hosts';
import { nameOrHost } from '../utils/networkNames';

function ifOpen(app, networkId) {
    const { network } = app.store.getState();
    return network?.id === networkId ? network : null;
}

// The saved network of the gateway that sent `status`, or null.
export function findSavedNetwork(app, { gatewayId }) {
    return app.database.read((sql) => findNetworkByGateway(sql, gatewayId));
}

export async function editNetwork(app, networkId, { name, host, port }) {
    const changes = { name: nameOrHost({ name, host }), host, port };
    const network = ifOpen(app, networkId);
    if (!network) {
        await app.database.write((sql) => updateNetwork(sql, networkId, changes));
        return;
    }

    const hasMoved = formatEndpoint(network.store.getState().record) !== formatEndpoint(changes);
    await network.saveRecord(changes);
    const needsLink = hasMoved || !network.isConnected();
    if (needsLink) network.reconnect();
}

// The devices are saved with the network, so that Home opens on all of them.
function addNetwork(app, { name, host, port }, status) {
    return app.database.write(async (sql) => {
        const networkId = await insertNetwork(sql, {
            ...status,
            name: nameOrHost({ name, host }),
            host,
            port,
        });
        await reconcile(sql, { networkId, devices: [], nodes: status.nodes, settled: !status.changing });
        return networkId;
    });
}

// Opens the network of the gateway that sent `status`, under the { name, host, port } in `details`.
// A gateway has one record, wherever it is found.
export async function saveAndOpen(app, details, status) {
    const saved = await findSavedNetwork(app, status);
    if (saved) await editNetwork(app, saved.id, details);
    return app.openNetwork(saved?.id ?? (await addNetwork(app, details, status)));
}

export async function removeNetwork(app, networkId) {
    if (ifOpen(app, networkId)) await app.closeNetwork();
    await app.database.write((sql) => deleteNetwork(sql, networkId));
}
