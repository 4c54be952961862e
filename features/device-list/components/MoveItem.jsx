import AddressTag from '../../../components/AddressTag';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';

export default function MoveItem({ device, target }) {
    return (
        <Row>
            <Row gap={spacing.xs} aria-label={`From address ${device.address} to ${target}`}>
                <AddressTag address={device.address} tone="old" />
                <Icon name="arrow-right" size={16} color="inkMuted" />
                <AddressTag address={target} tone="new" />
            </Row>
            <Fill>
                <ThemedText type="bodyStrong">{device.name}</ThemedText>
                <ThemedText type="mono" color="inkMuted">
                    {device.hwId}
                </ThemedText>
            </Fill>
        </Row>
    );
}
