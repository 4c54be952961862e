import AddressTag from './AddressTag';
import Fill from './Fill';
import OnlineDot from './OnlineDot';
import Row from './Row';
import ThemedText from './ThemedText';

// Says beyond doubt which device is about to be changed.
export default function DeviceIdentity({ device, detail = device.hwId }) {
    return (
        <Row accessible>
            <AddressTag address={device.address} />
            <Fill>
                <ThemedText type="label">{device.name}</ThemedText>
                <OnlineDot device={device} detail={detail} />
            </Fill>
        </Row>
    );
}
