import { StyleSheet, View } from 'react-native';
import ThemedText from './ThemedText';

// One of the few numbers that sum up a change. Several share a Row.
export default function BigFigure({ value, label }) {
    return (
        <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
            <ThemedText type="subtitle" tabular>
                {value}
            </ThemedText>
            <ThemedText type="note" color="inkMuted">
                {label}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1 },
});
