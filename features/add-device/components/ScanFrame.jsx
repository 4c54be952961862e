import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../../constants/theme';

const CORNERS =
    'M14 28V22Q14 14 22 14H28 M72 14H78Q86 14 86 22V28 M86 72V78Q86 86 78 86H72 M28 86H22Q14 86 14 78V72';

// The four corners of a square, in the middle of its parent.
export default function ScanFrame({ color }) {
    return (
        <View style={StyleSheet.absoluteFill} aria-hidden>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
                <Path
                    d={CORNERS}
                    fill="none"
                    stroke={palette.backdrop}
                    strokeWidth={2.2}
                    strokeLinecap="round"
                />
                <Path
                    d={CORNERS}
                    fill="none"
                    stroke={palette[color]}
                    strokeWidth={1.3}
                    strokeLinecap="round"
                />
            </Svg>
        </View>
    );
}
