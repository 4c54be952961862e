import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import Fill from '../../../components/Fill';
import ThemedText, { PinnedText } from '../../../components/ThemedText';
import { palette, radii, spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useFlow from '../hooks/useFlow';
import useLabelScanning from '../hooks/useLabelScanning';
import useMethods from '../hooks/useMethods';
import { METHODS } from '../utils/methods';
import BondStrip from './BondStrip';
import CameraControls from './CameraControls';
import MethodSwitch from './MethodSwitch';
import RejectionNotice from './RejectionNotice';
import ScanFrame from './ScanFrame';
import StepScreen from './StepScreen';

const QR_ONLY = { barcodeTypes: ['qr'] };
// The camera's zoom is exponential on iOS, and on Android a share of the most that the lens can do.
const ZOOM_STEPS = Platform.select({ ios: [0, 0.12, 0.24], default: [0, 0.25, 0.45] });

function Instruction({ isStuck, isOnLastLabel }) {
    const others = useMethods(['qr', 'manual']).map((method) => METHODS[method].label);
    const hint =
        (isStuck && `Label will not scan? Try the torch or zoom, or use ${others.join(' or ')}.`) ||
        (isOnLastLabel && 'Just read. To read it again, point away for a moment.');
    useAnnouncement(hint);

    return (
        <ThemedText color={hint ? 'accent' : 'inkSoft'} centered>
            {hint || "Fit the device's QR code inside the frame"}
        </ThemedText>
    );
}

export default function Scanner({ onMountError }) {
    const { flow } = useFlow();
    // The phone stops the camera when the app leaves the screen, but not when another screen covers this one.
    const isFocused = useIsFocused();
    const { rejection, isStuck, isOnLastLabel, onCameraReady, onBarcodeScanned } =
        useLabelScanning(isFocused);

    const controls = (
        <>
            <CameraControls zoomSteps={ZOOM_STEPS.length} />
            <MethodSwitch />
        </>
    );

    return (
        <StepScreen title="Scan QR" scrolls={false} footer={controls}>
            <Fill style={styles.page}>
                <PinnedText>
                    <BondStrip />
                    <Instruction isStuck={isStuck} isOnLastLabel={isOnLastLabel} />
                    <Fill style={styles.viewfinder}>
                        {isFocused && (
                            <CameraView
                                testID="camera"
                                barcodeScannerSettings={QR_ONLY}
                                enableTorch={flow.isTorchOn}
                                zoom={ZOOM_STEPS[flow.zoomStep]}
                                style={StyleSheet.absoluteFill}
                                onCameraReady={onCameraReady}
                                onBarcodeScanned={onBarcodeScanned}
                                onMountError={onMountError}
                            />
                        )}
                        <ScanFrame color={rejection && !rejection.hwId ? 'danger' : 'accent'} />
                        <View style={styles.message}>
                            {rejection && (
                                <RejectionNotice
                                    rejection={rejection}
                                    advice="Look for another QR code on the device or its box."
                                />
                            )}
                        </View>
                    </Fill>
                </PinnedText>
            </Fill>
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    page: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
    viewfinder: {
        justifyContent: 'flex-end',
        borderRadius: radii.sheet,
        overflow: 'hidden',
        backgroundColor: palette.card,
    },
    message: { padding: spacing.sm },
});
