import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AddressChange from '../../../components/AddressChange';
import Divider from '../../../components/Divider';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';
import { palette, radii, spacing } from '../../../constants/theme';

const LOOKS = {
    planned: { color: 'inkSoft', showsId: true },
    offline: { color: 'warning', icon: 'access-point-off', showsId: true },
    waiting: { color: 'inkMuted', icon: 'circle-outline' },
    moving: { color: 'accent' },
    parked: { color: 'warning', icon: 'pause-circle-outline' },
    strayed: { color: 'warning', icon: 'alert-circle-outline' },
    moved: { color: 'live', icon: 'check-circle-outline' },
    failed: { color: 'danger', icon: 'alert-circle-outline' },
};

// The rows of a plan join up into one card.
function PlanRow({ hwId, name, from, to, status, text, isFirst, isLast }) {
    const { color, icon, showsId } = LOOKS[status];
    const spoken = [name, `${from ?? 'no address'} to ${to}`, text].filter(Boolean).join(', ');

    return (
        <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            <Row wraps accessible aria-label={spoken} style={styles.row}>
                <AddressChange from={from} to={to} />
                <TextColumn minWidth={115}>
                    <Row>
                        <Fill>
                            <ThemedText type="bodyStrong">{name}</ThemedText>
                            <Row wraps gap={spacing.sm} style={styles.details}>
                                {showsId && (
                                    <ThemedText type="mono" color="inkMuted">
                                        {hwId}
                                    </ThemedText>
                                )}
                                {Boolean(text) && (
                                    <ThemedText type="note" color={color}>
                                        {text}
                                    </ThemedText>
                                )}
                            </Row>
                        </Fill>
                        {status === 'moving' && <Spinner />}
                        {icon && <Icon name={icon} color={color} />}
                    </Row>
                </TextColumn>
            </Row>
        </View>
    );
}

export default memo(PlanRow);

const styles = StyleSheet.create({
    slice: {
        paddingHorizontal: spacing.md,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: palette.divider,
        backgroundColor: palette.card,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    row: { paddingVertical: spacing.md },
    details: { rowGap: 0 },
});
