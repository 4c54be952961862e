import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing, tints } from '../constants/theme';
import Touchable from './Touchable';

// `tone` is a key of `tints`. With `onPress` the whole card is a button.
export default function Card({ tone, style, ...props }) {
    const Ground = props.onPress ? Touchable : View;
    return <Ground style={[styles.card, tints[tone], style]} {...props} />;
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: palette.divider,
        backgroundColor: palette.card,
    },
});
