import { useStore } from 'zustand';
import { useNetwork } from '../../../hooks/useNetwork';
import { discoveryOf } from '../services/discovery';

export default function useDiscovery() {
    return useStore(discoveryOf(useNetwork()));
}
