import { createStore } from 'zustand/vanilla';
import { markSeen } from '../../../services/database/devices';
import { perNetwork } from '../../../services/network/perNetwork';
import { idsOf } from '../../../utils/ids';

const IDLE = { isRunning: false, result: null, error: null };

// A discovery can take minutes, so its state outlives the screen.
// `result` is { reachedIds, unreachedIds }.
export const discoveryOf = perNetwork(() => createStore(() => IDLE));

async function discover(network, gateway) {
    const { reached } = await gateway.discover();
    // The reply has only addresses, and another phone may just have moved a device.
    await network.refresh({ quiet: true });

    const idsWhere = (wasReached) =>
        idsOf(network.bondedDevices().filter((device) => reached.includes(device.address) === wasReached));
    return { reachedIds: idsWhere(true), unreachedIds: idsWhere(false) };
}

// Has the gateway rebuild its routes. The outcome goes to `discoveryOf(network)`.
export async function runDiscovery(network) {
    const discovery = discoveryOf(network);
    if (discovery.getState().isRunning) return;

    discovery.setState({ ...IDLE, isRunning: true });
    try {
        const result = await network.onRadio((gateway) => discover(network, gateway));
        // Nothing is read during a discovery, so a long one would otherwise leave every device offline.
        const sightings = result.reachedIds.map((id) => ({ id, seenAt: Date.now() }));
        await network.saveDevices((sql) => markSeen(sql, sightings));
        discovery.setState({ ...IDLE, result });
    } catch (error) {
        discovery.setState({ ...IDLE, error });
    }
}
