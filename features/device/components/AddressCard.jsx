import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import AddressTag from '../../../components/AddressTag';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useNetworkState } from '../../../hooks/useNetwork';
import useNow from '../../../hooks/useNow';
import { isBonded } from '../../../utils/devices';
import { formatRssi } from '../../../utils/readings';
import { formatAge } from '../../../utils/times';

function Figure({ icon, label, value }) {
    return (
        <Row accessible gap={spacing.sm} style={styles.wide}>
            <Icon name={icon} size={16} color="inkMuted" />
            <View>
                <ThemedText type="caption" color="inkMuted">
                    {label}
                </ThemedText>
                <ThemedText type="bodyStrong" tabular>
                    {value}
                </ThemedText>
            </View>
        </Row>
    );
}

export default function AddressCard({ device, disabled }) {
    const router = useRouter();
    const now = useNow();
    const networkName = useNetworkState((state) => state.record.name);

    return (
        <Card>
            <Row wraps>
                <AddressTag address={device.address} />
                <View style={styles.address}>
                    <ThemedText type="bodyStrong">
                        {isBonded(device) ? `Address ${device.address}` : 'No address'}
                    </ThemedText>
                    <ThemedText type="note" color="inkMuted">
                        {networkName}
                    </ThemedText>
                </View>
                <PillButton
                    kind="tinted"
                    compact
                    icon="pound"
                    label="Renumber"
                    disabled={disabled}
                    style={styles.wide}
                    onPress={() => router.navigate(`/device/${device.id}/renumber`)}
                />
            </Row>
            <Divider />
            <Row wraps>
                <Figure
                    icon="clock-outline"
                    label="Last seen"
                    value={device.lastSeenAt ? formatAge(device.lastSeenAt, now) : 'Never'}
                />
                {device.rssi !== null && (
                    <Figure icon="access-point" label="Signal (RSSI)" value={formatRssi(device.rssi)} />
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    address: { flexGrow: 100, flexBasis: 100 },
    wide: { flexGrow: 1 },
});
