import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import Mark from '../../../components/Mark';
import { palette } from '../../../constants/theme';

const WAVES = [
    { r: 66, opacity: 0.9 },
    { r: 94, opacity: 0.45 },
    { r: 122, opacity: 0.2 },
];
const SIGNAL =
    'M113 110Q116 116 113 122 M120 106Q125 116 120 126 M127 102Q134 116 127 130 M134 98Q143 116 134 134';

// A phone held against a tag. The waves show while it is `listening`.
export default function NfcDrawing({ listening }) {
    const height = Math.min(300, useWindowDimensions().height * 0.3);
    return (
        <View aria-hidden>
            <Svg width={(height * 250) / 310} height={height} viewBox="0 0 250 310" fill="none">
                {listening &&
                    WAVES.map((wave) => (
                        <Circle key={wave.r} cx={125} cy={124} stroke={palette.action} {...wave} />
                    ))}
                <Rect
                    x={85}
                    y={78}
                    width={80}
                    height={80}
                    rx={22}
                    fill={listening ? palette.action : palette.track}
                />
                <Path d={SIGNAL} stroke={palette.onAction} strokeWidth={3} strokeLinecap="round" />
                <Rect
                    x={77}
                    y={144}
                    width={96}
                    height={164}
                    rx={18}
                    fill={palette.sheet}
                    stroke={palette.accent}
                    strokeWidth={2}
                />
                <Rect x={110} y={153} width={30} height={9} rx={4.5} fill={palette.track} />
                <Rect x={107} y={296} width={36} height={3} rx={1.5} fill={palette.track} />
            </Svg>
            <View style={styles.phoneScreen}>
                <Mark size={height / 8} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    phoneScreen: { position: 'absolute', top: '66%', alignSelf: 'center' },
});
