import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

// For the lists that fill a Screen and scroll by themselves.
export const listStyles = StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    heading: { gap: spacing.md, paddingBottom: spacing.md },
    ending: { paddingTop: spacing.md },
});
