import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { palette, spacing } from '../../../constants/theme';
import { formatAddressRange } from '../../../utils/addresses';

export default function GapLine({ first, last }) {
    return (
        <Row gap={spacing.sm} style={styles.gap}>
            <View style={styles.line} />
            <ThemedText type="caption" color="live" tabular>
                {formatAddressRange(first, last)} {first === last ? 'is' : 'are'} free
            </ThemedText>
            <View style={styles.line} />
        </Row>
    );
}

const styles = StyleSheet.create({
    gap: { marginBottom: spacing.dense, paddingVertical: spacing.xs },
    line: { flex: 1, height: 1, backgroundColor: palette.liveEdge },
});
