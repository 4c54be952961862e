import { StyleSheet } from 'react-native';
import { palette, radii, sizes, spacing, tints } from '../constants/theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Spinner from './Spinner';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const LABEL_COLORS = {
    gradient: 'onAction',
    quiet: 'ink',
    tinted: 'accent',
    text: 'accent',
    destructive: 'danger',
};

// `kind` is a key of LABEL_COLORS. A `busy` button keeps its look, shows a spinner and ignores taps.
// Two that `grow` share a Row that `wraps`, or take a line each if their labels need it.
export default function PillButton({
    label,
    icon,
    kind = 'gradient',
    compact,
    grow,
    disabled,
    busy,
    style,
    ...touchableProps
}) {
    const color = disabled ? 'inkMuted' : LABEL_COLORS[kind];
    const look = disabled && kind !== 'text' ? 'disabled' : kind;

    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            disabled={Boolean(disabled || busy)}
            style={[styles.pill, compact && styles.compact, grow && styles.grow, styles[look], style]}
            {...touchableProps}
        >
            {look === 'gradient' && <Gradient />}
            {busy && <Spinner color={color} />}
            {icon && !busy && <Icon name={icon} size={compact ? 16 : 20} color={color} />}
            <ThemedText type={compact ? 'bodyStrong' : 'label'} color={color} centered style={styles.label}>
                {label}
            </ThemedText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.control,
        minWidth: sizes.touch,
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.round,
    },
    compact: { minHeight: sizes.touch, gap: spacing.dense },
    grow: { flexGrow: 1, minWidth: '45%' },
    gradient: { backgroundColor: palette.actionDeep, boxShadow: `0 6px 20px ${palette.actionShadow}` },
    quiet: { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.divider },
    tinted: { backgroundColor: palette.selected },
    text: { paddingHorizontal: spacing.xs },
    destructive: { ...tints.danger, borderWidth: 1 },
    disabled: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.divider },
    label: { flexShrink: 1 },
});
