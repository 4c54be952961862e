import Card from '../../../components/Card';
import DeviceCard from '../../../components/DeviceCard';
import DeviceGone from '../../../components/DeviceGone';
import FactRow from '../../../components/FactRow';
import Halo from '../../../components/Halo';
import Notice from '../../../components/Notice';
import Outcome from '../../../components/Outcome';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import { useDeviceWithId, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { formatRssi } from '../../../utils/readings';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import { titleOf } from '../utils/wording';
import StepScreen from './StepScreen';

export default function BondedStep({ bond }) {
    const { dispatch, close } = useFlow();
    const networkName = useNetworkState((state) => state.record.name);
    const device = useDeviceWithId(bond.hwId);
    if (!device || !isBonded(device)) return <DeviceGone />;

    const footer = (
        <>
            {!bond.replacesId && (
                <PillButton
                    icon={METHODS[bond.source].icon}
                    label="Add another"
                    onPress={() => dispatch({ type: 'nextWanted', method: bond.source, isInARow: false })}
                />
            )}
            <PillButton kind={bond.replacesId ? 'gradient' : 'quiet'} label="Done" onPress={close} />
        </>
    );

    return (
        <StepScreen title={titleOf(bond)} footer={footer}>
            <Outcome
                picture={<Halo icon="check" tone="live" />}
                title={`${device.name} is ${device.online ? 'online' : 'bonded'}`}
                text={`Bonded to ${networkName} at address\u00a0${device.address}.`}
            />
            {device.needsEnumeration ? (
                <Notice
                    icon="clock-outline"
                    title="No readings yet"
                    text="It has not listed its sensors. Hopwise will ask again by itself."
                />
            ) : (
                <>
                    <SectionHeading title="First readings" />
                    <DeviceCard device={device} />
                </>
            )}
            <Card>
                <FactRow label="Device ID" value={device.hwId} mono />
                {device.rssi !== null && <FactRow label="Signal" value={formatRssi(device.rssi)} />}
            </Card>
        </StepScreen>
    );
}
