import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';
import { radii, spacing } from '../../../constants/theme';
import { countOf } from '../../../utils/numbers';
import useDeviceName from '../hooks/useDeviceName';
import { describeAddress, DIRECTIONS, RESULTS } from '../utils/entryWords';

function LogRow({ entry, time }) {
    const router = useRouter();
    const deviceName = useDeviceName(entry.hwId);
    const direction = DIRECTIONS[entry.direction];
    const result = RESULTS[entry.status];
    const party = [describeAddress(entry.address), deviceName].filter(Boolean);
    const length = countOf(entry.length, 'byte');

    return (
        <Card
            aria-label={[direction.label, entry.command, ...party, result.label, length, time].join(', ')}
            style={styles.card}
            onPress={() => router.navigate(`/log/${entry.id}`)}
        >
            <Row wraps gap={spacing.dense} style={styles.line}>
                <Icon name={direction.icon} size={16} color="inkSoft" />
                <ThemedText type="caption" color="inkSoft" style={styles.direction}>
                    {direction.label}
                </ThemedText>
                <TextColumn minWidth={110}>
                    <ThemedText type="mono">{entry.command}</ThemedText>
                </TextColumn>
                <ThemedText type="caption" color={result.color}>
                    {result.label}
                </ThemedText>
            </Row>
            <Row spread wraps gap={spacing.sm} style={styles.line}>
                <ThemedText type="note" color="inkSoft" style={styles.party}>
                    {party.join(' · ')}
                </ThemedText>
                <ThemedText type="note" color="inkMuted" tabular>
                    {length} · {time}
                </ThemedText>
            </Row>
        </Card>
    );
}

export default memo(LogRow);

const styles = StyleSheet.create({
    card: { gap: spacing.xs, marginBottom: spacing.dense, padding: spacing.md, borderRadius: radii.row },
    direction: { minWidth: 24 },
    line: { rowGap: 0 },
    party: { flexShrink: 1 },
});
