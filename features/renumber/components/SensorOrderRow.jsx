import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import IndexTag from '../../../components/IndexTag';
import Row from '../../../components/Row';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';
import { sizes, spacing } from '../../../constants/theme';
import { describeQuantity, formatReading } from '../../../utils/readings';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

function Indexes({ index, newIndex }) {
    if (index === newIndex) {
        return (
            <Row gap={spacing.dense}>
                <ThemedText type="note" color="inkMuted">
                    stays
                </ThemedText>
                <IndexTag index={index} />
            </Row>
        );
    }
    return (
        <Row gap={spacing.xs}>
            <IndexTag index={index} />
            <Icon name="arrow-right" size={14} color="inkMuted" />
            <IndexTag index={newIndex} tone="new" />
        </Row>
    );
}

// A screen reader cannot drag, so it gets actions instead, which call `onStep` with -1 or 1.
export default function SensorOrderRow({ sensor, newIndex, isFirst, isLast, disabled, onStep }) {
    const drag = useReorderableDrag();
    const isLifted = useIsActive();
    const { label, icon } = describeQuantity(sensor.quantity);
    const indexes =
        sensor.index === newIndex ? `index ${newIndex}` : `index ${sensor.index} becomes ${newIndex}`;
    const actions = disabled ? [] : [!isFirst && MOVE_UP, !isLast && MOVE_DOWN].filter(Boolean);

    return (
        <View style={styles.place}>
            <Card
                accessible
                aria-label={`${label}, ${formatReading(sensor)}, ${indexes}`}
                aria-disabled={disabled}
                accessibilityActions={actions}
                onAccessibilityAction={({ nativeEvent }) =>
                    onStep(nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
                }
                tone={isLifted ? 'accent' : undefined}
                style={styles.row}
            >
                <IconDisc icon={icon} tone={isLifted ? 'gradient' : 'accent'} size={36} />
                <Row wraps gap={0} style={styles.words}>
                    <TextColumn minWidth={90}>
                        <ThemedText type="bodyStrong">{label}</ThemedText>
                        <ThemedText type="note" color="inkSoft" tabular>
                            {formatReading(sensor)}
                        </ThemedText>
                    </TextColumn>
                    <Indexes index={sensor.index} newIndex={newIndex} />
                </Row>
                <Pressable
                    testID={`sensor-handle-${sensor.slot}`}
                    aria-hidden
                    disabled={disabled}
                    style={styles.handle}
                    onPressIn={drag}
                >
                    <Icon name="drag-vertical" size={24} color={disabled ? 'outline' : 'inkSoft'} />
                </Pressable>
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { paddingBottom: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: spacing.sm },
    words: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.sm },
    handle: { width: sizes.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
