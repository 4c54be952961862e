import { StyleSheet, View } from 'react-native';
import { maxTextScale, palette, spacing } from '../constants/theme';
import ThemedText from './ThemedText';

const TONES = {
    current: { ground: 'selected', color: 'accent' },
    old: { ground: 'raised', color: 'inkSoft' },
    new: { ground: 'action', color: 'onAction' },
};

export default function NumberTag({ number, label, tone, type, style }) {
    const { ground, color } = TONES[tone];
    return (
        <View style={[styles.tag, { backgroundColor: palette[ground] }, style]}>
            <ThemedText
                type={type}
                color={color}
                tabular
                maxFontSizeMultiplier={maxTextScale.tight}
                aria-label={label}
            >
                {number}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
});
