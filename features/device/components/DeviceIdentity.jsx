import AddressTag from '../../../components/AddressTag';
import Fill from '../../../components/Fill';
import OnlineDot from '../../../components/OnlineDot';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';

// Says beyond doubt which device is about to be changed.
export default function DeviceIdentity({ device }) {
    return (
        <Row accessible>
            <AddressTag address={device.address} />
            <Fill>
                <ThemedText type="bodyStrong">{device.name}</ThemedText>
                <OnlineDot device={device} detail={device.hwId} />
            </Fill>
        </Row>
    );
}
