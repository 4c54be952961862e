import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';
import { setRenumberDraft } from '../../../services/network/renumberDraft';
import { renumberingOf } from '../services/renumbering';

export function useRenumbering() {
    return renumberingOf(useNetwork());
}

export function useRenumberingState(selector) {
    return useStore(useRenumbering().store, useShallow(selector));
}

// The entries of a plan that has started and not finished, in this launch or an earlier one.
export function useUnfinished() {
    const { toasts } = useApp();
    const renumbering = useRenumbering();
    useEffect(() => {
        renumbering.load().catch(toasts.showBackgroundError);
    }, [renumbering, toasts]);

    return useRenumberingState((state) => state.unfinished);
}

// Returns a function that shows a draft's preview.
export function useOpenPlan() {
    const network = useNetwork();
    const router = useRouter();
    return (draft) => {
        setRenumberDraft(network, draft);
        router.navigate('/plan');
    };
}
