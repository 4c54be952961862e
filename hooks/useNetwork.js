import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectIsConnected } from '../services/network/store';
import { deviceWithId } from '../utils/devices';

export const NetworkContext = createContext(null);

export function useNetwork() {
    return use(NetworkContext);
}

// Redraws only when what `selector` picks has changed. Arrays and objects are compared one level deep.
export function useNetworkState(selector) {
    return useStore(useNetwork().store, useShallow(selector));
}

export function useIsConnected() {
    return useNetworkState(selectIsConnected);
}

// Undefined once the device has been removed.
export function useDevice(deviceId) {
    return useNetworkState((state) => state.devices.find((device) => device.id === deviceId));
}

export function useDeviceWithId(hwId) {
    return useNetworkState((state) => deviceWithId(state.devices, hwId));
}
