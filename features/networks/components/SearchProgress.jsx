import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import ProgressLine from '../../../components/ProgressLine';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { subnetOf } from '../../../utils/hosts';

// Draws nothing unless a search is under way.
export default function SearchProgress({ search }) {
    const { phase, connection, port, progress } = useStore(search.store);
    if (phase !== 'searching' || !connection) return null;

    return (
        <View style={styles.progress}>
            <ProgressLine label="Addresses tried" {...progress} />
            <ThemedText type="note" color="inkMuted" centered>
                {`Looking through ${subnetOf(connection.address)} on port ${port}`}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.sm, padding: spacing.xs },
});
