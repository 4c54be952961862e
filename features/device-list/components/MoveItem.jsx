import AddressChange from '../../../components/AddressChange';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';

export default function MoveItem({ device, target }) {
    return (
        <Row>
            <AddressChange
                accessible
                aria-label={`From address ${device.address} to ${target}`}
                from={device.address}
                to={target}
            />
            <Fill>
                <ThemedText type="bodyStrong">{device.name}</ThemedText>
                <ThemedText type="mono" color="inkMuted">
                    {device.hwId}
                </ThemedText>
            </Fill>
        </Row>
    );
}
