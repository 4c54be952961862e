import { StyleSheet } from 'react-native';
import { fonts, maxTextScale, palette, radii, sizes, spacing, tints } from '../constants/theme';
import { useAdapters } from '../hooks/useApp';
import Row from './Row';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

// One choice among a few, side by side. `options` holds { value, label }.
export default function Segments({ label, options, value, onChange }) {
    const { haptics } = useAdapters();

    function choose(option) {
        haptics.selection();
        onChange(option.value);
    }

    return (
        <Row role="radiogroup" aria-label={label} gap={0} style={styles.track}>
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-label={option.label}
                    aria-checked={option.value === value}
                    style={[styles.segment, option.value === value && tints.accent]}
                    onPress={() => choose(option)}
                >
                    <ThemedText
                        type="note"
                        color={option.value === value ? 'ink' : 'inkSoft'}
                        centered
                        maxFontSizeMultiplier={maxTextScale.tight}
                        style={styles.label}
                    >
                        {option.label}
                    </ThemedText>
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    track: {
        alignItems: 'stretch',
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: palette.divider,
        backgroundColor: palette.card,
    },
    segment: {
        flex: 1,
        justifyContent: 'center',
        minHeight: sizes.touch,
        paddingHorizontal: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.round,
        borderColor: palette.card,
    },
    label: { fontFamily: fonts.semiBold },
});
