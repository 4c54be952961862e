import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

// Children side by side. `spread` pushes them to the ends, and `wraps` lets them take a second line.
export default function Row({ gap = spacing.md, spread, wraps, style, ...viewProps }) {
    return (
        <View
            style={[styles.row, { columnGap: gap }, spread && styles.spread, wraps && styles.wraps, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    spread: { justifyContent: 'space-between' },
    wraps: { flexWrap: 'wrap', rowGap: spacing.sm },
});
