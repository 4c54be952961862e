import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MAX_DIMMER_LEVEL } from '../constants/limits';
import { palette, sizes } from '../constants/theme';

const SCREEN_READER_STEPS = { increment: 10, decrement: -10 };
const SCREEN_READER_ACTIONS = Object.keys(SCREEN_READER_STEPS).map((name) => ({ name }));

export default function DimmerSlider({ label, level, disabled, busy, onGrab, onDrag, onRelease }) {
    const isLocked = disabled || busy;

    // The native slider never reports a screen reader's change as released, so the steps are taken here.
    function step({ nativeEvent: { actionName } }) {
        const next = Math.min(Math.max(level + SCREEN_READER_STEPS[actionName], 0), MAX_DIMMER_LEVEL);
        if (!isLocked && next !== level) onRelease(next);
    }

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-disabled={isLocked}
            aria-valuemin={0}
            aria-valuemax={MAX_DIMMER_LEVEL}
            aria-valuenow={level}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={step}
        >
            <View aria-hidden>
                <Slider
                    testID="dimmer-slider"
                    value={level}
                    maximumValue={MAX_DIMMER_LEVEL}
                    step={1}
                    disabled={isLocked}
                    minimumTrackTintColor={disabled ? palette.outline : palette.action}
                    maximumTrackTintColor={palette.track}
                    thumbTintColor={disabled ? palette.outline : palette.onAction}
                    thumbSize={24}
                    style={styles.slider}
                    onSlidingStart={onGrab}
                    onValueChange={onDrag}
                    onSlidingComplete={onRelease}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { height: sizes.touch },
});
