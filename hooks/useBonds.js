import { useStore } from 'zustand';
import { bondQueueOf } from '../services/bonding/bondQueue';
import { holdersAmong } from '../services/bonding/bonds';
import { nextFreeAddress } from '../utils/addresses';
import { useNetwork, useNetworkState } from './useNetwork';

export function useBondQueue() {
    return bondQueueOf(useNetwork());
}

export function useBonds() {
    return useStore(useBondQueue().store, (state) => state.bonds);
}

// Everything that holds an address or a name.
export function useHolders() {
    const devices = useNetworkState((state) => state.devices);
    return holdersAmong(devices, useBonds());
}

export function useIsFull() {
    const bonds = useBonds();
    return useNetworkState(({ devices }) => nextFreeAddress(holdersAmong(devices, bonds)) === null);
}
