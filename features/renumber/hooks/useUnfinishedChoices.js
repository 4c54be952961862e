import { useApp } from '../../../hooks/useApp';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { putBackDraft, resumeDraft } from '../utils/drafts';
import { useOpenPlan, useRenumbering } from './useRenumbering';

// The three ways on from an unfinished renumbering, each as the props of a button.
export default function useUnfinishedChoices(unfinished, { onLeft } = {}) {
    const { toasts } = useApp();
    const network = useNetwork();
    const renumbering = useRenumbering();
    const openPlan = useOpenPlan();
    const disabled = !useIsConnected();

    const preview = (makeDraft) => () => openPlan(makeDraft(unfinished, network.bondedDevices()));
    return {
        resume: { label: 'Resume', disabled, onPress: preview(resumeDraft) },
        putBack: { label: 'Put back', disabled, onPress: preview(putBackDraft) },
        leaveAsIs: {
            label: 'Leave as is',
            disabled,
            onPress: () => renumbering.leaveAsIs().then(onLeft, toasts.showError),
        },
    };
}
