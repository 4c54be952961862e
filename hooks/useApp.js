import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);

export function useApp() {
    return use(AppContext);
}

export function useAdapters() {
    return useApp().adapters;
}

// The open network, or null. Screens inside a network use `useNetwork`.
export function useOpenNetwork() {
    return useStore(useApp().store, (state) => state.network);
}
