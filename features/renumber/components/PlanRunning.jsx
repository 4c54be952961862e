import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import BackButton from '../../../components/BackButton';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import KeepAwake from '../../../components/KeepAwake';
import OfflineNotice from '../../../components/OfflineNotice';
import PageHeading from '../../../components/PageHeading';
import ProgressLine from '../../../components/ProgressLine';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ThemedText from '../../../components/ThemedText';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { deviceWithId } from '../../../utils/devices';
import { useRenumbering, useRenumberingState } from '../hooks/useRenumbering';
import { arrivalsIn } from '../utils/planner';
import { progressOf } from '../utils/planRows';
import DelayedButton from './DelayedButton';
import PlanList from './PlanList';
import PlanRow from './PlanRow';

const IF_YOU_STOP = 'If you stop, devices that have already moved keep their new address.';

// It names the step under way, whose row may be far down a long list.
function Progress() {
    const { steps, journeys, done, isChecking } = useRenumberingState((state) => state.run);
    if (steps.length === 0) return null;

    const stepNumber = Math.min(done + 1, steps.length);
    const { hwId, to } = steps[stepNumber - 1];
    const { name } = journeys.find((journey) => journey.hwId === hwId);

    return (
        <Card tone="accent">
            <Row spread wraps>
                <ThemedText type="label" tabular>
                    Step {stepNumber} of {steps.length}
                </ThemedText>
                <ThemedText type="note" color="inkSoft" tabular>
                    {arrivalsIn(steps.slice(0, done)).length} moved, {arrivalsIn(steps.slice(done)).length} to
                    go
                </ThemedText>
            </Row>
            <ProgressLine label="Steps made" done={done} total={steps.length} />
            <ThemedText type="note" color="inkSoft" numberOfLines={1} ellipsizeMode="middle">
                {isChecking ? `Checking where ${name} is` : `Moving ${name} to ${to}`}
            </ThemedText>
        </Card>
    );
}

// Each row watches its own device, so a step redraws one row and not the list.
function RunningRow(journey) {
    const address = useNetworkState(({ devices }) => deviceWithId(devices, journey.hwId)?.address);
    const progress = useRenumberingState(({ run }) => progressOf(journey, address, run));
    return <PlanRow {...journey} {...progress} />;
}

export default function PlanRunning() {
    const isConnected = useIsConnected();
    const renumbering = useRenumbering();
    const journeys = useRenumberingState(({ run }) => run.journeys);
    const isStopping = useRenumberingState(({ run }) => run.isStopping);
    const [isAskingToStop, setIsAskingToStop] = useState(false);
    useAnnouncement('Renumbering is under way');

    // Once no further step will be sent the user is free to go, as checking the last one may take long.
    const canLeave = !isConnected || isStopping;
    usePreventRemove(!canLeave, () => setIsAskingToStop(true));

    return (
        <Screen
            left={canLeave && <BackButton />}
            scrolls={false}
            footer={
                <DelayedButton
                    kind="quiet"
                    label={isStopping ? 'Stopping…' : 'Stop after this step'}
                    busy={isStopping}
                    onPress={renumbering.stopAfterStep}
                />
            }
        >
            {isConnected && <KeepAwake job="renumbering" />}
            <PlanList rows={journeys} RowComponent={RunningRow} hint={IF_YOU_STOP}>
                <PageHeading title="Renumbering" text="Keep Hopwise open until this finishes." />
                <OfflineNotice text="The last step will be checked when the gateway is back." />
                <Progress />
            </PlanList>
            {isAskingToStop && !isStopping && (
                <ConfirmSheet
                    title="Stop renumbering?"
                    text={IF_YOU_STOP}
                    confirmLabel="Stop"
                    cancelLabel="Keep going"
                    onConfirm={renumbering.stopAfterStep}
                    onClose={() => setIsAskingToStop(false)}
                />
            )}
        </Screen>
    );
}
