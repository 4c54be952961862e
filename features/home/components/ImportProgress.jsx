import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import ProgressLine from '../../../components/ProgressLine';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';

export default function ImportProgress() {
    const isConnected = useIsConnected();
    const progress = useNetworkState((state) => state.importProgress);
    if (!progress || !isConnected) return null;

    const { done, total } = progress;
    return (
        <Card tone="accent" style={styles.card}>
            <Row gap={spacing.sm}>
                <Spinner />
                <Fill>
                    <ThemedText type="bodyStrong" tabular>{`Reading devices ${done} of ${total}`}</ThemedText>
                </Fill>
                <ThemedText type="note" color="accent" tabular>
                    {Math.floor((100 * done) / total)}%
                </ThemedText>
            </Row>
            <ProgressLine label="Reading devices" done={done} total={total} />
            <ThemedText type="note" color="inkSoft">
                Devices are ready to use as they appear.
            </ThemedText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});
