import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { maxTextScale, palette, typeScale } from '../constants/theme';

const ScaleLimit = createContext(maxTextScale.text);

// For what does not scroll. At the largest text sizes it would leave no room for what does.
export function PinnedText({ children }) {
    return <ScaleLimit value={maxTextScale.tight}>{children}</ScaleLimit>;
}

// `type` is a key of `typeScale`, and `color` a key of `palette`.
export default function ThemedText({ type = 'body', color = 'ink', centered, tabular, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={Math.min(use(ScaleLimit), maxTextScale[type] ?? maxTextScale.text)}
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
