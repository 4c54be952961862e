import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useBonds } from '../../../hooks/useBonds';
import useFlow from '../hooks/useFlow';
import { countByStage, describeCounts } from '../utils/wording';

// How the queue is doing, above the step in hand. It opens the list, unless that would lose a form.
export default function BondStrip({ inForm }) {
    const { dispatch } = useFlow();
    const bonds = useBonds();
    if (bonds.length === 0) return null;

    const openQueue = inForm ? undefined : () => dispatch({ type: 'queueOpened' });
    return (
        <Card accessible aria-label={describeCounts(bonds)} style={styles.strip} onPress={openQueue}>
            <Row gap={spacing.xs}>
                <Fill>
                    <Row wraps style={styles.counts}>
                        {countByStage(bonds).map(({ label, icon, color }) => (
                            <Row key={icon} gap={spacing.xs}>
                                <Icon name={icon} size={16} color={color} />
                                <ThemedText type="note" color={color} tabular>
                                    {label}
                                </ThemedText>
                            </Row>
                        ))}
                    </Row>
                </Fill>
                {openQueue && <Icon name="chevron-right" color="inkMuted" />}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    strip: {
        minHeight: sizes.touch,
        justifyContent: 'center',
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.row,
    },
    counts: { rowGap: 0 },
});
