import { Redirect } from 'expo-router';
import { useStore } from 'zustand';
import { useNetwork } from '../../../hooks/useNetwork';
import { renumberDraftOf } from '../../../services/network/renumberDraft';
import { useRenumberingState } from '../hooks/useRenumbering';
import { selectIsRunning } from '../services/renumbering';
import PlanPreview from './PlanPreview';
import PlanResult from './PlanResult';
import PlanRunning from './PlanRunning';

// A draft is previewed, then runs, then shows its result until another draft takes its place.
export default function PlanScreen() {
    const draft = useStore(renumberDraftOf(useNetwork()), (state) => state.draft);
    const isRunning = useRenumberingState(selectIsRunning);
    const hasRun = useRenumberingState((state) => state.run?.draft === draft);

    if (isRunning) return <PlanRunning />;
    if (!draft) return <Redirect href="/addresses" />;
    return hasRun ? <PlanResult /> : <PlanPreview draft={draft} />;
}
