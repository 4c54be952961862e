import { StyleSheet, Text } from 'react-native';
import { palette, typeScale } from '../constants/theme';

// Headings are already large. At the full scale, one word would fill a phone's line.
const MAX_SCALE = { title: 1.4, subtitle: 1.6 };

// `type` is a key of `typeScale`, and `color` a key of `palette`.
export default function ThemedText({ type = 'body', color = 'ink', centered, tabular, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_SCALE[type] ?? 2}
            style={[
                typeScale[type],
                { color: palette[color] },
                centered && styles.centered,
                tabular && styles.tabular,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
