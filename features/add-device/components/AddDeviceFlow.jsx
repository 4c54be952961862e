import { useRouter } from 'expo-router';
import { useLayoutEffect, useReducer } from 'react';
import DeviceGone from '../../../components/DeviceGone';
import PillButton from '../../../components/PillButton';
import { useBondQueue, useBonds, useIsFull } from '../../../hooks/useBonds';
import useGoBack from '../../../hooks/useGoBack';
import { useDevice } from '../../../hooks/useNetwork';
import useFlow, { FlowContext } from '../hooks/useFlow';
import { flowReducer, initialFlow } from '../utils/flowState';
import BondedStep from './BondedStep';
import BondStrip from './BondStrip';
import ConfirmStep from './ConfirmStep';
import EnterCodeStep from './EnterCodeStep';
import FailedStep from './FailedStep';
import NetworkFull from './NetworkFull';
import NfcStep from './NfcStep';
import ProgressStep from './ProgressStep';
import ScanStep from './ScanStep';
import StepScreen from './StepScreen';
import SummaryStep from './SummaryStep';
import UnconfirmedStep from './UnconfirmedStep';

// Manual bonding has no code to read, so it starts at the form.
const READ_STEPS = { qr: ScanStep, nfc: NfcStep, code: EnterCodeStep, manual: ConfirmStep };
const ENDED_BOND_STEPS = { bonded: BondedStep, failed: FailedStep, unconfirmed: UnconfirmedStep };

function CurrentStep() {
    const { flow, close } = useFlow();
    const isFull = useIsFull();
    const replaced = useDevice(flow.replacesId);
    const bond = useBonds().find(({ id }) => id === flow.bondId);

    if (flow.replacesId && !flow.retryId && !replaced) return <DeviceGone />;
    if (flow.step === 'confirm') return <ConfirmStep />;
    if (flow.step === 'read' && isFull && !replaced?.address) {
        return (
            <StepScreen title="Add device" footer={<PillButton label="Done" onPress={close} />}>
                <BondStrip />
                <NetworkFull />
            </StepScreen>
        );
    }
    if (flow.step === 'read') {
        const ReadStep = READ_STEPS[flow.method];
        return <ReadStep />;
    }
    if (flow.step === 'bond') {
        // It has been skipped, and the screen is on its way out.
        if (!bond) return <StepScreen />;
        const BondStep = ENDED_BOND_STEPS[bond.state] ?? ProgressStep;
        return <BondStep bond={bond} />;
    }
    return <SummaryStep />;
}

// Every step is in one route, so that the device key never has to travel between screens.
export default function AddDeviceFlow({ start, replacesId }) {
    const router = useRouter();
    const goBack = useGoBack();
    const queue = useBondQueue();
    const bonds = useBonds();
    const [flow, dispatch] = useReducer(flowReducer, { start, replacesId }, initialFlow);

    // Successes are forgotten as this screen goes, before Home is drawn. Home shows the other bonds.
    useLayoutEffect(() => () => queue.dismiss(['bonded']), [queue]);

    function leave() {
        if (flow.replacesId) goBack();
        else router.dismissTo('/home');
    }

    // Goes by way of the summary if any outcome may not have been seen.
    function close() {
        const others = bonds.filter(({ id }) => flow.step !== 'bond' || id !== flow.bondId);
        if (others.some(({ state }) => flow.isInARow || state !== 'bonded')) {
            dispatch({ type: 'summaryOpened' });
        } else leave();
    }

    return (
        <FlowContext value={{ flow, dispatch, close, leave }}>
            <CurrentStep />
        </FlowContext>
    );
}
