import AddressChange from '../../../components/AddressChange';
import Row from '../../../components/Row';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';

export default function MoveItem({ device, target }) {
    return (
        <Row wraps>
            <AddressChange
                accessible
                aria-label={`From address ${device.address} to ${target}`}
                from={device.address}
                to={target}
            />
            <TextColumn minWidth={100}>
                <ThemedText type="bodyStrong">{device.name}</ThemedText>
                <ThemedText type="mono" color="inkMuted">
                    {device.hwId}
                </ThemedText>
            </TextColumn>
        </Row>
    );
}
