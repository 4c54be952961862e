import { StyleSheet } from 'react-native';
import { fonts, radii, spacing, tints } from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import { useNetworkState } from '../hooks/useNetwork';
import Dot from './Dot';
import Icon from './Icon';
import Row from './Row';
import ThemedText from './ThemedText';

const OFFLINE = { label: 'Offline', tone: 'danger', icon: 'wifi-off' };
const LOOKS = {
    connected: { label: 'Connected', tone: 'live' },
    connecting: { label: 'Connecting', tone: 'warning', icon: 'sync' },
    offline: OFFLINE,
    closed: OFFLINE,
};

export default function LinkBadge() {
    const { label, tone, icon } = LOOKS[useNetworkState((state) => state.link.state)];
    const spoken = `Gateway ${label.toLowerCase()}`;
    useAnnouncement(spoken);

    return (
        <Row
            accessible
            role="status"
            aria-label={spoken}
            gap={spacing.dense}
            style={[styles.badge, tints[tone]]}
        >
            {icon ? <Icon name={icon} size={14} color={tone} /> : <Dot color={tone} />}
            <ThemedText type="note" color={tone} style={styles.label}>
                {label}
            </ThemedText>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: { minHeight: 32, paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radii.round },
    label: { fontFamily: fonts.medium },
});
