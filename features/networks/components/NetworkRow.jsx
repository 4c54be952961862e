import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Dot from '../../../components/Dot';
import Fill from '../../../components/Fill';
import Hint from '../../../components/Hint';
import IconButton from '../../../components/IconButton';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { palette, sizes, spacing } from '../../../constants/theme';
import useNow from '../../../hooks/useNow';
import { formatEndpoint } from '../../../utils/hosts';
import { countOf } from '../../../utils/numbers';
import { formatAge } from '../../../utils/times';
import SwipeToDelete from './SwipeToDelete';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function LastConnected({ time }) {
    const now = useNow();
    return (
        <ThemedText type="note" color="inkMuted">
            {time ? `Last connected ${formatAge(time, now)}` : 'Not connected yet'}
        </ThemedText>
    );
}

function ConnectedNow() {
    return (
        <Row gap={spacing.dense}>
            <Dot color="live" />
            <ThemedText type="note" color="live">
                Connected now
            </ThemedText>
        </Row>
    );
}

export default function NetworkRow({ network, isConnected, onOpen, onEdit, onDelete }) {
    return (
        <SwipeToDelete name={network.name} onDelete={onDelete}>
            <Card
                onPress={onOpen}
                accessibilityActions={SCREEN_READER_ACTIONS}
                onAccessibilityAction={onDelete}
            >
                <Row style={styles.besideEdit}>
                    <IconDisc icon="graph-outline" style={!isConnected && styles.quietDisc} />
                    <Fill>
                        <ThemedText type="label">{network.name}</ThemedText>
                        <ThemedText type="mono" color="inkMuted">
                            {formatEndpoint(network)}
                        </ThemedText>
                    </Fill>
                </Row>
                <Divider />
                <Row spread wraps gap={spacing.xs}>
                    <Hint icon="chip" color="inkSoft">
                        {countOf(network.deviceCount, 'device')}
                    </Hint>
                    {isConnected ? <ConnectedNow /> : <LastConnected time={network.lastConnectedAt} />}
                </Row>
            </Card>
            {/* Over the card, as a screen reader cannot reach a button inside another. */}
            <View style={styles.edit}>
                <IconButton
                    icon="pencil-outline"
                    label={`Edit ${network.name}`}
                    color="inkMuted"
                    style={styles.plain}
                    onPress={onEdit}
                />
            </View>
        </SwipeToDelete>
    );
}

const styles = StyleSheet.create({
    besideEdit: { paddingRight: sizes.touch - spacing.sm },
    quietDisc: { backgroundColor: palette.raised },
    edit: { position: 'absolute', top: spacing.lg, right: spacing.sm },
    plain: { backgroundColor: palette.card },
});
