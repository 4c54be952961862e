import AddressTag from '../../../components/AddressTag';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { isDefaultDeviceName } from '../../../utils/names';

export default function RenameItem({ device, name }) {
    return (
        <Row>
            <AddressTag address={device.address} />
            <Fill>
                <ThemedText type="bodyStrong">{name}</ThemedText>
                {!isDefaultDeviceName(device.name) && (
                    <ThemedText type="note" color="warning">{`Replaces “${device.name}”`}</ThemedText>
                )}
                <ThemedText type="mono" color="inkMuted">
                    {device.hwId}
                </ThemedText>
            </Fill>
        </Row>
    );
}
