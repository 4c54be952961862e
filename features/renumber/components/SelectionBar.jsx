import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { fonts, palette, radii, sizes, spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useIsConnected } from '../../../hooks/useNetwork';

function Action({ icon, label, disabled, onPress }) {
    return (
        <Card
            aria-label={label}
            disabled={disabled}
            style={[styles.action, !disabled && styles.enabled]}
            onPress={onPress}
        >
            <Icon name={icon} color={disabled ? 'inkMuted' : 'accent'} />
            <ThemedText type="note" color={disabled ? 'inkMuted' : 'ink'} centered style={styles.label}>
                {label}
            </ThemedText>
        </Card>
    );
}

function hintFor(count, isConnected) {
    if (!isConnected) return 'Gateway offline';
    if (count === 0) return 'Tick the devices to move';
    return count === 2 ? 'You see the plan first' : 'Swap needs exactly 2';
}

export default function SelectionBar({ count, onClear, onSwap, onCloseGaps, onNumberFrom }) {
    const isConnected = useIsConnected();
    const disabled = !isConnected || count === 0;
    useAnnouncement(count > 0 && `${count} selected`);

    return (
        <>
            <Row style={styles.summary}>
                <Fill>
                    <ThemedText type="label" tabular>
                        {count} selected
                    </ThemedText>
                    <ThemedText type="note" color="inkMuted">
                        {hintFor(count, isConnected)}
                    </ThemedText>
                </Fill>
                {count > 0 && <IconButton icon="close" label="Clear selection" onPress={onClear} />}
            </Row>
            <Row gap={spacing.sm} style={styles.actions}>
                <Action
                    icon="swap-horizontal"
                    label="Swap"
                    disabled={disabled || count !== 2}
                    onPress={onSwap}
                />
                <Action
                    icon="arrow-collapse-vertical"
                    label="Close gaps"
                    disabled={disabled}
                    onPress={onCloseGaps}
                />
                <Action
                    icon="format-list-numbered"
                    label="Number from…"
                    disabled={disabled}
                    onPress={onNumberFrom}
                />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    summary: { minHeight: sizes.touch, paddingLeft: spacing.xs },
    actions: { alignItems: 'stretch' },
    action: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: 64,
        padding: spacing.sm,
        borderRadius: radii.row,
    },
    enabled: { backgroundColor: palette.raised },
    label: { fontFamily: fonts.semiBold },
});
