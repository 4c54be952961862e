import { useState } from 'react';
import { Linking } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import useCameraAccess from '../hooks/useCameraAccess';
import useFlow from '../hooks/useFlow';
import BondStrip from './BondStrip';
import MethodList from './MethodList';
import Scanner from './Scanner';
import StepScreen from './StepScreen';

function NoCamera({ title, text, action }) {
    const { dispatch } = useFlow();
    return (
        <StepScreen title="Scan QR">
            <BondStrip />
            <EmptyState picture={<Halo icon="camera-off-outline" tone="warning" />} title={title} text={text}>
                <PillButton {...action} />
            </EmptyState>
            <SectionHeading title="Or add it another way" />
            <MethodList except={['qr']} onChoose={(method) => dispatch({ type: 'methodChosen', method })} />
        </StepScreen>
    );
}

// The scanner, or whatever stands in its way.
export default function ScanStep() {
    const { permission, ask } = useCameraAccess();
    const [willNotStart, setWillNotStart] = useState(false);

    if (!permission) return <StepScreen title="Scan QR" />;
    if (!permission.granted && permission.canAskAgain) {
        return (
            <NoCamera
                title="Allow the camera"
                text="Hopwise needs it to scan device codes, and takes no photos."
                action={{ icon: 'camera-outline', label: 'Allow camera', onPress: () => ask() }}
            />
        );
    }
    if (!permission.granted) {
        return (
            <NoCamera
                title="Camera access is off"
                text="Allow the camera in Settings to scan device codes. Hopwise takes no photos."
                action={{
                    icon: 'cog-outline',
                    label: 'Open settings',
                    onPress: () => Linking.openSettings(),
                }}
            />
        );
    }
    if (willNotStart) {
        return (
            <NoCamera
                title="The camera did not start"
                text="Close any other app that is using it, then try again."
                action={{ icon: 'refresh', label: 'Try again', onPress: () => setWillNotStart(false) }}
            />
        );
    }
    return <Scanner onMountError={() => setWillNotStart(true)} />;
}
