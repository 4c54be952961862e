import { usePreventRemove } from 'expo-router';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import ProblemNotice from '../../../components/ProblemNotice';
import Screen from '../../../components/Screen';
import useAction from '../../../hooks/useAction';
import { useAdapters } from '../../../hooks/useApp';
import { useBonds } from '../../../hooks/useBonds';
import useGoBack from '../../../hooks/useGoBack';
import { useIsConnected } from '../../../hooks/useNetwork';
import { countOf } from '../../../utils/numbers';
import useBondedDevices from '../hooks/useBondedDevices';
import { useRenumbering, useUnfinished } from '../hooks/useRenumbering';
import { RenumberError } from '../services/errors';
import { bondsProblem, planMoves, planProblem, unmetTargets } from '../utils/planner';
import { previewRows } from '../utils/planRows';
import DelayedButton from './DelayedButton';
import PlanList from './PlanList';
import PlanSummary from './PlanSummary';
import RenumberNotice from './RenumberNotice';

// Planned anew from the stored devices at each change, so it follows the gateway while it is open.
export default function PlanPreview({ draft }) {
    const { haptics } = useAdapters();
    const goBack = useGoBack();
    const isConnected = useIsConnected();
    const devices = useBondedDevices();
    const bonds = useBonds();
    const renumbering = useRenumbering();
    const waitsForEarlier = useUnfinished().length > 0 && !draft.settlesUnfinished;

    const start = useAction(async () => {
        const { state } = await renumbering.start(draft);
        if (state === 'finished') haptics.success();
        if (state === 'failed') haptics.error();
    });
    const close = useAction(async () => {
        if (draft.settlesUnfinished) await renumbering.leaveAsIs();
        goBack();
    });
    usePreventRemove(start.busy);

    const { targets } = draft;
    const problem = bondsProblem(bonds) ?? planProblem(devices, targets);
    const steps = problem ? [] : planMoves(devices, targets);
    const rows = previewRows(devices, targets, steps);
    const hasNothingToDo = !problem && steps.length === 0;
    const isBlocked = waitsForEarlier && !start.busy;
    // What the phone itself refuses is already shown above the rows, for as long as it is true.
    const error = start.error instanceof RenumberError ? null : (start.error ?? close.error);

    const footer = (
        <>
            <ErrorNotice error={error} />
            {hasNothingToDo ? (
                <DelayedButton label="Done" onPress={close.run} />
            ) : (
                <DelayedButton
                    label={`Renumber ${countOf(unmetTargets(devices, targets).length, 'device')}`}
                    disabled={Boolean(problem) || !isConnected || isBlocked}
                    busy={start.busy}
                    onPress={start.run}
                />
            )}
        </>
    );

    return (
        <Screen scrolls={false} footer={footer}>
            <PlanList
                rows={rows}
                hint="Names and readings stay with each device. Other equipment may need the new addresses."
            >
                <PageHeading
                    title={draft.title}
                    text={
                        isBlocked
                            ? 'First choose what happens to the earlier renumbering.'
                            : 'Nothing changes until you start.'
                    }
                />
                <OfflineNotice text="Renumbering needs the gateway." />
                {isBlocked && <RenumberNotice />}
                <ProblemNotice problem={problem} />
                {hasNothingToDo && (
                    <Notice
                        tone="live"
                        icon="check-circle-outline"
                        title="Nothing to move"
                        text="Every device already has its address."
                    />
                )}
                {steps.length > 0 && <PlanSummary steps={steps} rows={rows} />}
            </PlanList>
        </Screen>
    );
}
