import Card from '../../../components/Card';
import FactRow from '../../../components/FactRow';
import Halo from '../../../components/Halo';
import Hint from '../../../components/Hint';
import Outcome from '../../../components/Outcome';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import { useBondQueue, useHolders } from '../../../hooks/useBonds';
import { useDevice } from '../../../hooks/useNetwork';
import { bondName } from '../../../services/bonding/bonds';
import { isBonded } from '../../../utils/devices';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import { describeFailure, titleOf } from '../utils/wording';
import StepScreen from './StepScreen';

export default function FailedStep({ bond }) {
    const { dispatch, close } = useFlow();
    const queue = useBondQueue();
    const replaced = useDevice(bond.replacesId);
    const failure = describeFailure(bond, useHolders());
    const { icon, again } = METHODS[bond.source];

    function skip() {
        queue.remove(bond.id);
        close();
    }

    const footer = (
        <>
            <PillButton icon={icon} label={again} onPress={() => dispatch({ type: 'retryWanted', bond })} />
            <PillButton kind="quiet" label="Skip this device" onPress={skip} />
        </>
    );

    return (
        <StepScreen title={titleOf(bond)} footer={footer}>
            <Outcome picture={<Halo icon="link-variant-off" tone="danger" />} {...failure} />
            <SectionHeading title="Kept for the next try" />
            <Card>
                <FactRow label="Name" value={bondName(bond)} />
                {bond.error.code !== 'address_in_use' && <FactRow label="Address" value={bond.address} />}
                {bond.hwId && <FactRow label="Device ID" value={bond.hwId} mono />}
            </Card>
            {replaced && (
                <Hint>
                    {isBonded(replaced)
                        ? 'The old unit is still bonded.'
                        : 'The old unit is unbonded, and still has its name and readings.'}
                </Hint>
            )}
            {bond.source !== 'manual' && (
                <Hint icon="key-outline">The key is never stored, so another try needs the code again.</Hint>
            )}
        </StepScreen>
    );
}
