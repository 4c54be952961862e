import { Redirect } from 'expo-router';
import { useStore } from 'zustand';
import { useNetwork } from '../../../hooks/useNetwork';
import { renumberDraftOf } from '../../../services/network/renumberDraft';
import { useRenumberingState } from '../hooks/useRenumbering';
import PlanPreview from './PlanPreview';
import PlanResult from './PlanResult';
import PlanRunning from './PlanRunning';

// A draft is previewed, then runs, then shows its result until another draft takes its place.
export default function PlanScreen() {
    const draft = useStore(renumberDraftOf(useNetwork()), (state) => state.draft);
    const run = useRenumberingState((state) => state.run);

    if (run?.state === 'running') return <PlanRunning run={run} />;
    if (!draft) return <Redirect href="/addresses" />;
    return run?.draft === draft ? <PlanResult run={run} /> : <PlanPreview draft={draft} />;
}
