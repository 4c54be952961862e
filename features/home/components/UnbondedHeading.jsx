import { useState } from 'react';
import ForgetSheet from '../../../components/ForgetSheet';
import Hint from '../../../components/Hint';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import { useNetwork } from '../../../hooks/useNetwork';

export default function UnbondedHeading({ deviceIds }) {
    const network = useNetwork();
    const [devicesToForget, setDevicesToForget] = useState(null);

    return (
        <>
            <SectionHeading title="No longer bonded">
                <PillButton
                    kind="text"
                    compact
                    label="Remove all"
                    onPress={() => setDevicesToForget(deviceIds.map(network.findDevice))}
                />
            </SectionHeading>
            <Hint>A device that is bonded again gets its name and readings back.</Hint>
            {devicesToForget && (
                <ForgetSheet devices={devicesToForget} onClose={() => setDevicesToForget(null)} />
            )}
        </>
    );
}
