import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import PillButton from '../../../components/PillButton';
import useAction from '../../../hooks/useAction';
import { useBondQueue } from '../../../hooks/useBonds';
import { titleOf } from '../utils/wording';
import DeviceIdCard from './DeviceIdCard';
import StepScreen from './StepScreen';

export default function UnconfirmedStep({ bond }) {
    const queue = useBondQueue();
    const { run, busy, error } = useAction((answer) => answer(bond.id));

    const footer = (
        <>
            <PillButton label="Yes, this is it" disabled={busy} onPress={() => run(queue.confirm)} />
            <PillButton
                kind="quiet"
                label="No, it is another device"
                disabled={busy}
                onPress={() => run(queue.disown)}
            />
        </>
    );

    return (
        <StepScreen title={titleOf(bond)} footer={footer}>
            <ErrorNotice error={error} />
            <EmptyState
                title={`Is this ${bond.name || 'your device'}?`}
                text={`The gateway did not confirm the bond, but this device is now at address ${bond.address}. Check its ID against the label.`}
            >
                <DeviceIdCard hwId={bond.hwId} icon="help" />
            </EmptyState>
        </StepScreen>
    );
}
