import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import DeviceGone from '../../../components/DeviceGone';
import ForgetSheet from '../../../components/ForgetSheet';
import Screen from '../../../components/Screen';
import { useDevice, useNetwork } from '../../../hooks/useNetwork';
import DeviceDetails from './DeviceDetails';
import UnbondSheet from './UnbondSheet';

export default function DeviceScreen({ deviceId }) {
    const router = useRouter();
    const network = useNetwork();
    const device = useDevice(deviceId);
    const [sheet, setSheet] = useState(null);

    // A device that goes while its sheet is open was removed on purpose, and is not "not found".
    const wasRemovedHere = !device && sheet !== null;
    useEffect(() => {
        if (wasRemovedHere) router.dismissTo('/home');
    }, [wasRemovedHere, router]);

    function closeSheet() {
        if (network.findDevice(deviceId)) setSheet(null);
    }

    if (wasRemovedHere) return <Screen />;
    if (!device) return <DeviceGone />;
    return (
        <>
            <DeviceDetails
                device={device}
                onUnbond={() => setSheet('unbond')}
                onForget={() => setSheet('forget')}
            />
            {sheet === 'unbond' && <UnbondSheet device={device} onClose={closeSheet} />}
            {sheet === 'forget' && <ForgetSheet devices={[device]} onClose={closeSheet} />}
        </>
    );
}
