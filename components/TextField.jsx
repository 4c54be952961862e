import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, maxTextScale, palette, radii, sizes, spacing } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import FieldLabel from './FieldLabel';
import Row from './Row';
import ThemedText from './ThemedText';

// `problem` is why the text is wrong, and takes the place of `help`. `suffix` sits inside, on the right.
export default function TextField({
    label,
    problem,
    help,
    suffix,
    mono,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const note = problem || help;
    useAnnouncement(problem);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            <FieldLabel>{label}</FieldLabel>
            <Row gap={0} style={[styles.box, isFocused && styles.focused, Boolean(problem) && styles.wrong]}>
                <TextInput
                    aria-label={label}
                    accessibilityHint={note || undefined}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={maxTextScale.field}
                    placeholderTextColor={palette.inkMuted}
                    selectionColor={palette.accent}
                    style={[
                        styles.input,
                        mono && styles.mono,
                        inputProps.multiline && styles.multiline,
                        inputProps.editable === false && styles.locked,
                    ]}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    {...inputProps}
                />
                {Boolean(suffix) && (
                    <ThemedText
                        type="note"
                        color="inkMuted"
                        tabular
                        maxFontSizeMultiplier={maxTextScale.tight}
                        style={styles.suffix}
                    >
                        {suffix}
                    </ThemedText>
                )}
            </Row>
            {Boolean(note) && (
                <ThemedText type="note" color={problem ? 'danger' : 'inkMuted'} style={styles.note}>
                    {note}
                </ThemedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.dense },
    // The padding makes up for the thinner border, so that the text stays still when focus comes.
    box: {
        padding: 1,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    focused: { padding: 0, borderWidth: 2, borderColor: palette.accent },
    wrong: { padding: 0, borderWidth: 2, borderColor: palette.danger },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.control - 4,
        paddingHorizontal: spacing.lg - 2,
        outlineStyle: 'solid',
        outlineWidth: 0,
        fontFamily: fonts.regular,
        fontSize: 17,
        color: palette.ink,
    },
    mono: { fontFamily: fonts.mono },
    multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
    locked: { color: palette.inkMuted },
    suffix: { paddingRight: spacing.lg - 2 },
    note: { paddingHorizontal: spacing.xs },
});
