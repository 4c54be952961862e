import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { palette } from '../constants/theme';

export default function Mark({ size = 28 }) {
    const gradientId = useId();
    return (
        <Svg width={size} height={size} viewBox="0 0 32 32" fill="none" aria-hidden>
            <Defs>
                <LinearGradient id={gradientId}>
                    <Stop offset="0" stopColor={palette.action} />
                    <Stop offset="1" stopColor={palette.live} />
                </LinearGradient>
            </Defs>
            <Path d="M8 5V26M8 22C9 10 25 9 25 26" stroke={`url(#${gradientId})`} strokeWidth={3.2} />
            <Circle cx={8} cy={5} r={3.8} fill={palette.accent} />
            <Circle cx={8} cy={26} r={3.8} fill={palette.action} />
            <Circle cx={25} cy={26} r={3.8} fill={palette.live} />
        </Svg>
    );
}
