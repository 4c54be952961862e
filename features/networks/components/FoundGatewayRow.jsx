import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import ThemedText from '../../../components/ThemedText';
import { fonts, radii, spacing } from '../../../constants/theme';
import { countOf } from '../../../utils/numbers';

function describe({ deviceCount, saved }) {
    const devices = countOf(deviceCount, 'device');
    if (saved) return `${devices} · Saved as ${saved.name}`;
    return deviceCount === 0 ? 'Empty, ready for a new network' : devices;
}

export default function FoundGatewayRow({ gateway, busy, disabled, onPress }) {
    return (
        <Card
            tone={busy ? 'accent' : undefined}
            aria-busy={busy}
            disabled={disabled}
            onPress={onPress}
            style={styles.row}
        >
            <Row>
                <Icon name="router-wireless" color={busy ? 'accent' : 'inkMuted'} />
                <Fill>
                    <ThemedText style={styles.host}>{gateway.host}</ThemedText>
                    <ThemedText type="note" color="inkSoft">
                        {describe(gateway)}
                    </ThemedText>
                </Fill>
                {busy ? <Spinner /> : <Icon name="chevron-right" color="inkMuted" />}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.md, borderRadius: radii.row },
    host: { fontFamily: fonts.mono },
});
