import Fill from '../../../components/Fill';
import IndexTag from '../../../components/IndexTag';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import SensorValue from '../../../components/SensorValue';
import ThemedText from '../../../components/ThemedText';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';
import { describeQuantity } from '../../../utils/readings';

export default function SensorRow({ device, sensor, disabled }) {
    const { toasts } = useApp();
    const network = useNetwork();
    const { label } = describeQuantity(sensor.quantity);
    const read = useAction(() =>
        network
            .readDevice(device.id, { sensorId: sensor.id })
            .catch((error) => toasts.showError(error, `Could not read ${device.name}`)),
    );

    return (
        <Row>
            <IndexTag index={sensor.index} />
            <Fill accessible>
                <ThemedText type="note" color="inkMuted">
                    {label}
                </ThemedText>
                <SensorValue sensor={sensor} cached={disabled || !device.online} />
            </Fill>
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
