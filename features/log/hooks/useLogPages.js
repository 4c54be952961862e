import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNetwork } from '../../../hooks/useNetwork';
import { createLogPages } from '../services/logPages';

const LOOK_FOR_NEWER_MS = 2000;

export default function useLogPages(filter) {
    const network = useNetwork();
    const { store, reload, loadOlder, lookForNewer } = useMemo(
        () => createLogPages(network, filter),
        [network, filter],
    );

    useEffect(() => {
        reload();
        const timer = setInterval(lookForNewer, LOOK_FOR_NEWER_MS);
        return () => clearInterval(timer);
    }, [reload, lookForNewer]);

    const pages = useStore(
        store,
        useShallow((state) => state),
    );
    return { ...pages, reload, loadOlder };
}
