import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsConnected } from '../hooks/useNetwork';
import { isBonded } from '../utils/devices';
import Dot from './Dot';
import Row from './Row';
import ThemedText from './ThemedText';

function presenceOf(device) {
    if (!isBonded(device)) return 'No longer bonded';
    if (device.lastSeenAt === null) return 'Not seen yet';
    return device.online ? 'Online' : 'Offline';
}

// A device's presence, followed by `detail`. It is grey while the gateway is offline.
export default function OnlineDot({ device, detail }) {
    const color = useIsConnected() && device.online ? 'live' : 'inkSoft';
    return (
        <Row gap={spacing.dense} wraps style={styles.line}>
            <Dot color={color} hollow={!device.online} />
            <ThemedText type="note" color={color}>
                {presenceOf(device)}
            </ThemedText>
            {Boolean(detail) && (
                <ThemedText type="note" color="inkMuted">
                    · {detail}
                </ThemedText>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { rowGap: 0 },
});
