import AddressTag from '../../../components/AddressTag';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';

export default function DeviceNames({ devices }) {
    return devices.map((device) => (
        <Row key={device.id} accessible>
            <AddressTag address={device.address} />
            <Fill>
                <ThemedText type="bodyStrong">{device.name}</ThemedText>
            </Fill>
        </Row>
    ));
}
