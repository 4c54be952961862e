import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';

// The ID, large enough to hold against the label. `note` says how it was got.
export default function DeviceIdCard({ hwId, icon, note }) {
    return (
        <Card accessible>
            <Row wraps>
                <IconDisc icon={icon} />
                <View style={styles.words}>
                    <ThemedText type="overline" color="inkMuted">
                        Device ID
                    </ThemedText>
                    <ThemedText type="mono" style={styles.id}>
                        {hwId}
                    </ThemedText>
                </View>
                {Boolean(note) && (
                    <ThemedText type="note" color="live">
                        {note}
                    </ThemedText>
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    words: { flexGrow: 1 },
    id: { fontSize: 24, lineHeight: 30 },
});
