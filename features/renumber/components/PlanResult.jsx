import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import PillButton from '../../../components/PillButton';
import ProblemNotice from '../../../components/ProblemNotice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import useGoBack from '../../../hooks/useGoBack';
import { useIsConnected } from '../../../hooks/useNetwork';
import { describeError } from '../../../services/errorMessages';
import { countOf } from '../../../utils/numbers';
import useBondedDevices from '../hooks/useBondedDevices';
import { useOpenPlan, useRenumberingState } from '../hooks/useRenumbering';
import useUnfinishedChoices from '../hooks/useUnfinishedChoices';
import { undoDraft } from '../utils/drafts';
import { arrivalsIn, unmetTargets } from '../utils/planner';
import { resultRows } from '../utils/planRows';
import DelayedButton from './DelayedButton';
import PlanList from './PlanList';

// The title of one step's error, such as "Nothing changed", would seem to speak of the whole plan.
function describeFailure({ error, journeys, activeHwId }) {
    const { title, text } = describeError(error);
    const failed = journeys.find(({ hwId }) => hwId === activeHwId);
    return { title: failed ? `Could not move ${failed.name}` : title, text };
}

function Finished({ run, devices }) {
    const goBack = useGoBack();
    const openPlan = useOpenPlan();
    const isConnected = useIsConnected();
    const undo = undoDraft(run.targets, devices);
    const movedCount = arrivalsIn(run.steps).length;

    const footer = (
        <Row wraps>
            {unmetTargets(devices, undo.targets).length > 0 && (
                <PillButton
                    kind="quiet"
                    icon="arrow-u-left-top"
                    label="Undo"
                    disabled={!isConnected}
                    grow
                    onPress={() => openPlan(undo)}
                />
            )}
            <DelayedButton label="Done" grow onPress={goBack} />
        </Row>
    );

    return (
        <Screen scrolls={false} footer={footer}>
            <PlanList rows={resultRows(run, devices)} hint="Other equipment may need the new addresses.">
                <PageHeading title="Renumbered" />
                <OfflineNotice text="Undo needs the gateway." />
                <Notice
                    tone="live"
                    icon="check-circle-outline"
                    title={`${countOf(movedCount, 'device')} moved`}
                    text="Names and readings stayed with each device."
                />
            </PlanList>
        </Screen>
    );
}

function CutShort({ run, devices }) {
    const { resume, putBack, leaveAsIs } = useUnfinishedChoices(run.targets, { onLeft: useGoBack() });

    const footer = (
        <>
            <Row wraps>
                <PillButton kind="quiet" compact grow {...putBack} />
                <PillButton kind="quiet" compact grow {...leaveAsIs} />
            </Row>
            <PillButton {...resume} />
        </>
    );

    return (
        <Screen scrolls={false} footer={footer}>
            <PlanList
                rows={resultRows(run, devices)}
                hint="Resume and Put back show their plan before anything moves."
            >
                <PageHeading
                    title="Stopped"
                    text={`${run.done} of ${countOf(run.steps.length, 'step')} made.`}
                />
                <OfflineNotice text="Renumbering needs the gateway." />
                {run.error ? (
                    <ProblemNotice problem={describeFailure(run)} />
                ) : (
                    <Notice
                        icon="pause-circle-outline"
                        title="You stopped the plan"
                        text="Each row says where its device is now."
                    />
                )}
            </PlanList>
        </Screen>
    );
}

export default function PlanResult() {
    const run = useRenumberingState((state) => state.run);
    const Result = run.state === 'finished' ? Finished : CutShort;
    return <Result run={run} devices={useBondedDevices()} />;
}
