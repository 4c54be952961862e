import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { palette, progressGradient } from '../constants/theme';

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 5.5 };

// Fills clockwise from the top. `children` sit in the middle.
export default function ProgressRing({ label, done, total, size, children }) {
    const gradientId = useId();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={Math.floor(done)}
        >
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Defs>
                    <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
                        <Stop offset="0" stopColor={progressGradient[0]} />
                        <Stop offset="1" stopColor={progressGradient[1]} />
                    </LinearGradient>
                </Defs>
                <Circle {...RING} stroke={palette.track} />
                <Circle
                    {...RING}
                    stroke={`url(#${gradientId})`}
                    strokeLinecap="round"
                    strokeDasharray={`${(CIRCUMFERENCE * done) / total} ${CIRCUMFERENCE}`}
                    transform="rotate(-90 50 50)"
                />
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    middle: { alignItems: 'center', justifyContent: 'center' },
});
