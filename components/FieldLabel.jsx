import { StyleSheet } from 'react-native';
import { fonts, maxTextScale, spacing } from '../constants/theme';
import ThemedText from './ThemedText';

// Hidden from screen readers, which get the name from the field itself.
export default function FieldLabel({ children }) {
    return (
        <ThemedText
            type="note"
            color="inkSoft"
            maxFontSizeMultiplier={maxTextScale.field}
            style={styles.label}
            aria-hidden
        >
            {children}
        </ThemedText>
    );
}

const styles = StyleSheet.create({
    label: { fontFamily: fonts.medium, paddingHorizontal: spacing.xs },
});
