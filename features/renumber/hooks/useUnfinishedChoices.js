import { useApp } from '../../../hooks/useApp';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { putBackDraft, resumeDraft } from '../utils/drafts';
import { useOpenPlan, useRenumbering, useRenumberingState } from './useRenumbering';

// The three ways on from an unfinished renumbering, each as the props of a button.
export default function useUnfinishedChoices(unfinished, { onLeft } = {}) {
    const { toasts } = useApp();
    const network = useNetwork();
    const renumbering = useRenumbering();
    const openPlan = useOpenPlan();
    const failedHwId = useRenumberingState(({ run }) => run?.activeHwId);
    const disabled = !useIsConnected();

    const resume = () => openPlan(resumeDraft(unfinished, network.bondedDevices(), failedHwId));
    const putBack = () => openPlan(putBackDraft(unfinished, network.bondedDevices()));
    return {
        resume: { label: 'Resume', disabled, onPress: resume },
        putBack: { label: 'Put back', disabled, onPress: putBack },
        leaveAsIs: {
            label: 'Leave as is',
            disabled,
            onPress: () => renumbering.leaveAsIs().then(onLeft, toasts.showError),
        },
    };
}
