import { formatValue } from '../utils/readings';
import ThemedText from './ThemedText';

// A `cached` value is drawn a shade softer.
export default function SensorValue({ sensor, cached }) {
    if (sensor.lastValue === null) {
        return (
            <ThemedText type="reading">
                <ThemedText type="caption" color="inkSoft">
                    No reading
                </ThemedText>
            </ThemedText>
        );
    }
    return (
        <ThemedText type="reading" color={cached ? 'inkSoft' : 'ink'} tabular>
            {formatValue(sensor.quantity, sensor.lastValue)}
            <ThemedText type="caption" color="inkSoft">
                {' '}
                {sensor.unit}
            </ThemedText>
        </ThemedText>
    );
}
