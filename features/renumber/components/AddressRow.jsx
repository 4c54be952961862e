import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AddressTag from '../../../components/AddressTag';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { palette, radii, spacing } from '../../../constants/theme';

function AddressRow({ hwId, name, address, isSelected, onToggle }) {
    return (
        <Card
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${name}, address ${address}, ${hwId}`}
            tone={isSelected ? 'accent' : undefined}
            style={styles.row}
            onPress={() => onToggle(hwId)}
        >
            <AddressTag address={address} tone="old" />
            <Row spread wraps gap={spacing.sm} style={styles.words}>
                <ThemedText type="bodyStrong" style={styles.name}>
                    {name}
                </ThemedText>
                <ThemedText type="mono" color="inkMuted">
                    {hwId}
                </ThemedText>
            </Row>
            <View style={[styles.box, isSelected && styles.ticked]}>
                {isSelected && <Icon name="check" size={16} color="onAction" />}
            </View>
        </Card>
    );
}

// It takes only what it shows, so a new reading redraws no row.
export default memo(AddressRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: spacing.dense,
        padding: spacing.dense,
        paddingRight: spacing.md,
        borderRadius: radii.row,
    },
    words: { flex: 1, rowGap: 0 },
    name: { flexShrink: 1 },
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: 8,
        borderColor: palette.outline,
    },
    ticked: { borderColor: palette.action, backgroundColor: palette.action },
});
