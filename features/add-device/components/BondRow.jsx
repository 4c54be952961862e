import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AddressTag from '../../../components/AddressTag';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import InlineText from '../../../components/InlineText';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import Touchable from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useBondQueue, useHolders } from '../../../hooks/useBonds';
import { useDeviceWithId } from '../../../hooks/useNetwork';
import { bondName, hasBonded, hasFailed, isWaiting } from '../../../services/bonding/bonds';
import { METHODS } from '../utils/methods';
import { describeFailure, stageOf } from '../utils/wording';

function FailureTitle({ bond }) {
    return describeFailure(bond, useHolders()).title;
}

// One line of the summary. `dispatch` is a prop so that a row redraws only when its own bond changes.
export default memo(function BondRow({ bond, dispatch }) {
    const queue = useBondQueue();
    const device = useDeviceWithId(bond.hwId);
    const name = hasBonded(bond) && device ? device.name : bondName(bond);
    const { word, color } = stageOf(bond);
    const method = METHODS[bond.source];

    return (
        <Card style={styles.card}>
            <Row gap={spacing.sm}>
                <Touchable
                    style={styles.summary}
                    onPress={() => dispatch({ type: 'bondOpened', id: bond.id })}
                >
                    <Row>
                        <AddressTag address={bond.address} />
                        <Fill>
                            <ThemedText type="bodyStrong">{name}</ThemedText>
                            <ThemedText type="note" color={color}>
                                {bond.hwId && (
                                    <InlineText type="mono" color="inkMuted">{`${bond.hwId} `}</InlineText>
                                )}
                                {hasFailed(bond) ? <FailureTitle bond={bond} /> : word}
                            </ThemedText>
                        </Fill>
                    </Row>
                </Touchable>
                {isWaiting(bond) && (
                    <IconButton
                        icon="playlist-remove"
                        label={`Take out ${name}`}
                        onPress={() => queue.remove(bond.id)}
                    />
                )}
                {hasFailed(bond) && (
                    <IconButton
                        icon={method.icon}
                        color="accent"
                        label={`${method.again}: ${name}`}
                        onPress={() => dispatch({ type: 'retryWanted', bond })}
                    />
                )}
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.row },
    summary: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
});
