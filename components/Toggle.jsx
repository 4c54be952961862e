import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { palette, radii, sizes } from '../constants/theme';
import { useAdapters } from '../hooks/useApp';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

export default function Toggle({ label, value, disabled, busy, onChange }) {
    const { haptics } = useAdapters();
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 200 }) }],
    }));

    function flip() {
        haptics.light();
        onChange(!value);
    }

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            aria-busy={busy}
            disabled={Boolean(disabled || busy)}
            style={styles.target}
            onPress={flip}
        >
            <View style={[styles.track, value && styles.on, disabled && styles.disabledTrack]}>
                <Animated.View style={[styles.thumb, disabled && styles.disabledThumb, slide]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touch, justifyContent: 'center' },
    track: {
        width: 48,
        padding: 1,
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: palette.outline,
        backgroundColor: palette.track,
    },
    on: { borderColor: palette.action, backgroundColor: palette.action },
    disabledTrack: { borderColor: palette.track, backgroundColor: palette.track },
    thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: palette.onAction },
    disabledThumb: { backgroundColor: palette.outline },
});
