import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import useAnnouncement from '../../../hooks/useAnnouncement';

export default function ChangeCounts({ renames, moves, skipped }) {
    const counts = [
        { count: renames.length, label: renames.length === 1 ? 'new name' : 'new names' },
        { count: moves.length, label: moves.length === 1 ? 'new address' : 'new addresses' },
        { count: skipped.length, label: 'skipped' },
    ];
    const summary = counts.map(({ count, label }) => `${count} ${label}`).join(', ');
    useAnnouncement(summary);

    return (
        <Card accessible aria-label={summary}>
            <Row wraps>
                {counts.map(({ count, label }) => (
                    <View key={label} style={styles.count}>
                        <ThemedText type="subtitle" tabular>
                            {count}
                        </ThemedText>
                        <ThemedText type="caption" color="inkMuted">
                            {label}
                        </ThemedText>
                    </View>
                ))}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    count: { flexGrow: 1 },
});
