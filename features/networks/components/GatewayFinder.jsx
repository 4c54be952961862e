import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { countOf } from '../../../utils/numbers';
import FoundGatewayRow from './FoundGatewayRow';
import SearchNotice from './SearchNotice';
import SearchProgress from './SearchProgress';

function summarise(phase, gateways) {
    if (gateways.length > 0) return `${countOf(gateways.length, 'gateway')} found`;
    return { searching: 'Searching…', stopped: 'Search stopped' }[phase];
}

// `busyHost` is the host that is being connected to, if any.
export default function GatewayFinder({ search, busyHost, onFind, onChoose }) {
    const phase = useStore(search.store, (state) => state.phase);
    const gateways = useStore(search.store, (state) => state.gateways);
    const summary = summarise(phase, gateways);
    useAnnouncement(summary);

    const button =
        phase === 'searching'
            ? { icon: 'close', label: 'Stop search', onPress: search.stop }
            : { icon: 'radar', label: 'Find gateways', onPress: onFind };

    return (
        <View style={styles.finder}>
            <Row gap={0} style={styles.header}>
                <View style={styles.words}>
                    <ThemedText type="overline" color="inkMuted" role="heading">
                        On this Wi-Fi
                    </ThemedText>
                    {summary && (
                        <ThemedText type="note" color="inkSoft">
                            {summary}
                        </ThemedText>
                    )}
                </View>
                <PillButton
                    kind="tinted"
                    compact
                    style={styles.button}
                    disabled={Boolean(busyHost)}
                    {...button}
                />
            </Row>
            {gateways.map((gateway) => (
                <FoundGatewayRow
                    key={gateway.gatewayId}
                    gateway={gateway}
                    busy={gateway.host === busyHost}
                    disabled={Boolean(busyHost)}
                    onPress={() => onChoose(gateway)}
                />
            ))}
            <SearchProgress search={search} />
            <SearchNotice search={search} />
        </View>
    );
}

const styles = StyleSheet.create({
    finder: { gap: spacing.dense },
    header: { paddingTop: spacing.sm, paddingBottom: spacing.dense },
    words: { flex: 1, paddingLeft: spacing.xs },
    button: { maxWidth: '60%' },
});
