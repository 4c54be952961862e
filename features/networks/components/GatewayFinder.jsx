import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { DOUBLE_TAP_MS } from '../../../hooks/useHasJustAppeared';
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
    const startedAt = useRef(0);
    const isSearching = phase === 'searching';
    const summary = summarise(phase, gateways);
    useAnnouncement(summary);

    // Stop takes the place of Find, and so would get the second half of a double tap.
    function findOrStop() {
        if (!isSearching) {
            startedAt.current = Date.now();
            onFind();
        } else if (Date.now() - startedAt.current > DOUBLE_TAP_MS) {
            search.stop();
        }
    }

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
                    icon={isSearching ? 'close' : 'radar'}
                    label={isSearching ? 'Stop search' : 'Find gateways'}
                    onPress={findOrStop}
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
    // The room for results is there before they are, so that nothing has to scroll under a thumb.
    finder: { minHeight: 300, gap: spacing.dense },
    header: { paddingTop: spacing.sm, paddingBottom: spacing.dense },
    words: { flex: 1, paddingLeft: spacing.xs },
    button: { maxWidth: '60%' },
});
