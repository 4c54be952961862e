import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { palette } from '../constants/theme';

const RADIUS = 270;

export default function Glow() {
    const gradientId = useId();
    return (
        <View style={styles.glow} aria-hidden>
            <Svg width={RADIUS * 2} height={RADIUS}>
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset="0" stopColor={palette.glow} />
                        <Stop offset="1" stopColor={palette.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={RADIUS} cy={0} r={RADIUS} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        alignItems: 'center',
        overflow: 'hidden',
        pointerEvents: 'none',
    },
});
