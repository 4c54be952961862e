import { createStore } from 'zustand/vanilla';
import { byAddress, isBonded } from '../../utils/devices';
import { GatewayError } from '../gateway/errors';
import { CONNECTING } from '../gateway/link';

// What the screens see of the open network. `record` and `devices` mirror SQLite.
export function createNetworkStore(record, devices) {
    return createStore(() => ({
        record,
        // In address order. A device is a new object only when it has changed, so only its card redraws.
        devices: [...devices].sort(byAddress),
        link: CONNECTING,
        // The value asked for, by output id.
        pendingOutputs: {},
        // { done, total } while devices are being read for the first time.
        importProgress: null,
    }));
}

export const selectIsConnected = (state) => state.link.state === 'connected';

export function findDevice(store, id) {
    return store.getState().devices.find((device) => device.id === id);
}

export function deviceAt(store, address) {
    return bondedDevices(store).find((device) => device.address === address);
}

export function bondedDevices(store) {
    return store.getState().devices.filter(isBonded);
}

// Call this when a request's turn comes, not when it is queued: the device may have moved in between.
export function deviceToAddress(store, id) {
    const device = findDevice(store, id);
    if (!device || !isBonded(device)) throw new GatewayError('refused', { code: 'not_bonded' });
    return device;
}
