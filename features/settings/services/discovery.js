import { createStore } from 'zustand/vanilla';
import { perNetwork } from '../../../services/network/perNetwork';

const IDLE = { isRunning: false, result: null, error: null };

// A discovery can take minutes, so its state outlives the screen. `result` is { total, unreached }.
export const discoveryOf = perNetwork(() => createStore(() => IDLE));

// Has the gateway rebuild its routes. The outcome goes to `discoveryOf(network)`.
export async function runDiscovery(network) {
    const discovery = discoveryOf(network);
    if (discovery.getState().isRunning) return;

    discovery.setState({ ...IDLE, isRunning: true });
    try {
        const { reached } = await network.onRadio((gateway) => gateway.discover());
        const devices = network.bondedDevices();
        const unreached = devices.filter((device) => !reached.includes(device.address));
        discovery.setState({ ...IDLE, result: { total: devices.length, unreached } });
    } catch (error) {
        discovery.setState({ ...IDLE, error });
    }
}
