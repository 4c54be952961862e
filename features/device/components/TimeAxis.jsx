import { StyleSheet, View } from 'react-native';
import ThemedText from '../../../components/ThemedText';
import { timeMarks } from '../utils/axes';

const LABEL_WIDTH = 56;

// The chart library labels only times that have a reading, so the hours are drawn here.
export default function TimeAxis({ history, style }) {
    return (
        <View aria-hidden style={style}>
            {timeMarks(history).map(({ label, position }) => (
                <ThemedText
                    key={position}
                    type="caption"
                    color="inkMuted"
                    centered
                    maxFontSizeMultiplier={1}
                    style={[styles.label, { left: `${100 * position}%` }]}
                >
                    {label}
                </ThemedText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
