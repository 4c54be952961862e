import { useStore } from 'zustand';
import { useNetwork } from '../../../hooks/useNetwork';
import { bondQueueOf } from '../../../services/bonding/bondQueue';

export default function useBonds() {
    return useStore(bondQueueOf(useNetwork()).store, (state) => state.bonds);
}
