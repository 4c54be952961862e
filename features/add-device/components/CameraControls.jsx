import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { palette, radii, sizes, spacing } from '../../../constants/theme';
import { useAdapters } from '../../../hooks/useApp';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';

function Control({ icon, label, isOn, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.control} {...touchableProps}>
            <View style={[styles.disc, isOn && styles.on]}>
                <Icon name={icon} size={24} color={isOn ? 'screen' : 'ink'} />
            </View>
            <ThemedText type="note" color="inkSoft" centered>
                {label}
            </ThemedText>
        </Touchable>
    );
}

// `zoomSteps` is how many there are. Zoom is a button because pinching takes a second hand.
export default function CameraControls({ zoomSteps }) {
    const { haptics } = useAdapters();
    const { flow, dispatch } = useFlow();
    const { isTorchOn, zoomStep } = flow;
    const nextZoomStep = (zoomStep + 1) % zoomSteps;

    function adjust(settings) {
        haptics.selection();
        dispatch({ type: 'cameraAdjusted', settings });
    }

    return (
        <Row style={styles.row}>
            <Control
                icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
                label={isTorchOn ? 'Torch on' : 'Torch off'}
                role="switch"
                aria-checked={isTorchOn}
                isOn={isTorchOn}
                onPress={() => adjust({ isTorchOn: !isTorchOn })}
            />
            <Control
                icon={nextZoomStep === 0 ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                label={nextZoomStep === 0 ? 'Zoom out' : 'Zoom in'}
                isOn={zoomStep > 0}
                onPress={() => adjust({ zoomStep: nextZoomStep })}
            />
            <Control
                icon={METHODS.code.icon}
                label={METHODS.code.label}
                onPress={() => dispatch({ type: 'methodChosen', method: 'code' })}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    control: { flex: 1, alignItems: 'center', gap: spacing.xs },
    disc: {
        width: sizes.control,
        height: sizes.control,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: palette.track,
    },
    on: { backgroundColor: palette.ink },
});
