import { StyleSheet, View } from 'react-native';
import LinkBadge from '../../../components/LinkBadge';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import Toggle from '../../../components/Toggle';
import { spacing } from '../../../constants/theme';
import { useApp } from '../../../hooks/useApp';
import { useIsConnected, useNetwork, useNetworkState } from '../../../hooks/useNetwork';

export default function NetworkHeading() {
    const { toasts } = useApp();
    const network = useNetwork();
    const isConnected = useIsConnected();
    const { name, autoRead } = useNetworkState((state) => state.record);

    return (
        <View>
            <ThemedText type="title" role="heading">
                {name}
            </ThemedText>
            <Row spread wraps gap={spacing.xs}>
                <LinkBadge />
                <Row gap={spacing.sm} style={styles.shrinks}>
                    <ThemedText color="inkSoft" style={styles.shrinks}>
                        {autoRead && !isConnected ? 'Auto-read paused' : 'Auto-read'}
                    </ThemedText>
                    <Toggle
                        label="Auto-read"
                        value={autoRead}
                        disabled={!isConnected}
                        onChange={(isOn) => network.saveRecord({ autoRead: isOn }).catch(toasts.showError)}
                    />
                </Row>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    shrinks: { flexShrink: 1 },
});
