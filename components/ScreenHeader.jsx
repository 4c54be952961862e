import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import Row from './Row';
import ThemedText, { PinnedText } from './ThemedText';

export default function ScreenHeader({ left, title, right }) {
    const { fontScale } = useWindowDimensions();
    // Sides of equal width centre the title, but with large text each needs the width of what it holds.
    const side = [styles.side, Boolean(title) && fontScale <= 1 && styles.equal];

    return (
        <PinnedText>
            <Row gap={spacing.sm} style={styles.header}>
                <Row gap={spacing.sm} style={side}>
                    {left}
                </Row>
                {Boolean(title) && (
                    <ThemedText
                        type="label"
                        role="heading"
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        style={styles.title}
                    >
                        {title}
                    </ThemedText>
                )}
                <Row gap={spacing.sm} style={[side, styles.right]}>
                    {right}
                </Row>
            </Row>
        </PinnedText>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: sizes.header, marginTop: spacing.xs, paddingHorizontal: spacing.gutter },
    side: { flexGrow: 1, minWidth: sizes.touch },
    equal: { flexBasis: 0 },
    right: { justifyContent: 'flex-end' },
    title: { flexShrink: 1 },
});
