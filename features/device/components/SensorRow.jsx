import IndexTag from '../../../components/IndexTag';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import SensorValue from '../../../components/SensorValue';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';
import useNow from '../../../hooks/useNow';
import { describeQuantity } from '../../../utils/readings';
import { formatAge, formatAsOf } from '../../../utils/times';
import useRead from '../hooks/useRead';

export default function SensorRow({ device, sensor, disabled }) {
    const { label } = describeQuantity(sensor.quantity);
    const read = useRead(device, sensor.id);
    const now = useNow();
    const isCached = disabled || !device.online;
    const formatTime = isCached ? formatAsOf : formatAge;

    return (
        <Row wraps>
            <IndexTag index={sensor.index} />
            <TextColumn minWidth={90} accessible>
                <ThemedText type="note" color="inkMuted">
                    {label}
                </ThemedText>
                <SensorValue sensor={sensor} cached={isCached} />
                {/* A device stays online by announcing itself, however old its values are. */}
                <ThemedText type="note" color="inkMuted">
                    {formatTime(sensor.lastReadAt, now)}
                </ThemedText>
            </TextColumn>
            <PillButton
                kind="quiet"
                compact
                label="Read"
                accessibilityHint={`Reads ${label}, index ${sensor.index}`}
                disabled={disabled}
                busy={read.busy}
                onPress={read.run}
            />
        </Row>
    );
}
