import { formatValue } from '../utils/readings';
import InlineText from './InlineText';
import ThemedText from './ThemedText';

// A `cached` value is drawn a shade softer.
export default function SensorValue({ sensor, cached }) {
    if (sensor.lastValue === null) {
        return (
            <ThemedText type="reading">
                <InlineText type="caption" color="inkSoft">
                    No reading
                </InlineText>
            </ThemedText>
        );
    }
    return (
        <ThemedText type="reading" color={cached ? 'inkSoft' : 'ink'} tabular>
            {formatValue(sensor.quantity, sensor.lastValue)}
            <InlineText type="caption" color="inkSoft">{` ${sensor.unit}`}</InlineText>
        </ThemedText>
    );
}
