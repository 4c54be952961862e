import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsConnected } from '../hooks/useNetwork';
import useNow from '../hooks/useNow';
import { valuesReadAt } from '../utils/devices';
import { describeQuantity } from '../utils/readings';
import { formatAge, formatAsOf } from '../utils/times';
import AddressTag from './AddressTag';
import Card from './Card';
import Divider from './Divider';
import Fill from './Fill';
import Icon from './Icon';
import OnlineDot from './OnlineDot';
import OutputRow from './OutputRow';
import Row from './Row';
import SensorValue from './SensorValue';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const MOST_VALUES_SHOWN = 4;

function Presence({ device }) {
    const now = useNow();
    const formatTime = useIsConnected() ? formatAge : formatAsOf;
    const readAt = valuesReadAt(device);
    return <OnlineDot device={device} detail={readAt && formatTime(readAt, now)} />;
}

export default function DeviceCard({ device, onPress }) {
    const isLive = useIsConnected() && device.online;
    // The outputs stay outside the button, or a screen reader could not reach them.
    const Summary = onPress ? Touchable : View;

    return (
        <Card testID={`device-${device.hwId}`} style={styles.card}>
            <Summary style={styles.summary} onPress={onPress}>
                <Row>
                    <AddressTag address={device.address} />
                    <Fill>
                        <ThemedText type="label">{device.name}</ThemedText>
                        <Presence device={device} />
                    </Fill>
                    {onPress && <Icon name="chevron-right" color="inkMuted" />}
                </Row>
                {device.sensors.length > 0 && (
                    <Row gap={0} wraps>
                        {device.sensors.slice(0, MOST_VALUES_SHOWN).map((sensor) => (
                            <View key={sensor.id} style={styles.value}>
                                <SensorValue sensor={sensor} cached={!isLive} />
                                <ThemedText type="caption" color="inkMuted">
                                    {describeQuantity(sensor.quantity).shortLabel}
                                </ThemedText>
                            </View>
                        ))}
                    </Row>
                )}
            </Summary>
            {device.outputs.length > 0 && (
                <View style={styles.outputs}>
                    <Divider />
                    <View>
                        {device.outputs.map((output) => (
                            <OutputRow key={output.id} device={device} output={output} />
                        ))}
                    </View>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    summary: { gap: spacing.md, padding: spacing.lg },
    value: { minWidth: '25%', maxWidth: '100%', paddingRight: spacing.sm },
    outputs: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
