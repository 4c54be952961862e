import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AddressMap from '../../../components/AddressMap';
import AddressStepper from '../../../components/AddressStepper';
import Card from '../../../components/Card';
import Hint from '../../../components/Hint';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import ThemedText from '../../../components/ThemedText';
import { fonts, spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { addressProblem, nextFreeAddress } from '../../../utils/addresses';
import { parseWholeNumber } from '../../../utils/numbers';

function MapSheet({ holders, chosen, onChoose, onClose }) {
    const [refusal, setRefusal] = useState(null);

    function pick(address) {
        const problem = addressProblem(address, holders);
        if (problem) return setRefusal(problem);
        onChoose(address);
        return onClose();
    }

    return (
        <Sheet
            title="Address map"
            footer={refusal && <Notice icon="information-outline" title={refusal} />}
            onClose={onClose}
        >
            <AddressMap holders={holders} chosen={chosen} onPick={pick} />
        </Sheet>
    );
}

// `value` is text. `suggested` is the address that the form started with.
export default function AddressField({ value, suggested, holders, problem, onChange }) {
    const [isMapOpen, setIsMapOpen] = useState(false);
    useAnnouncement(problem);

    const address = parseWholeNumber(value);
    const alternative = problem && nextFreeAddress(holders, address);
    const choose = (chosen) => onChange(String(chosen));

    return (
        <View style={styles.field}>
            <ThemedText type="note" color="inkSoft" style={styles.label} aria-hidden>
                Address
            </ThemedText>
            <Card style={styles.card}>
                <AddressStepper
                    value={value}
                    holders={holders}
                    wrong={Boolean(problem)}
                    onChange={onChange}
                />
                {Boolean(problem) && (
                    <Hint icon="alert-circle-outline" color="danger">
                        {problem}
                    </Hint>
                )}
                <Row gap={0} spread wraps>
                    {!problem && (
                        <Hint icon="check-circle-outline" color="live">
                            {address === suggested ? 'Next free address' : 'Free'}
                        </Hint>
                    )}
                    {Boolean(alternative) && (
                        <PillButton
                            kind="tinted"
                            compact
                            label={`Use ${alternative}`}
                            onPress={() => choose(alternative)}
                        />
                    )}
                    <PillButton kind="text" compact label="Address map" onPress={() => setIsMapOpen(true)} />
                </Row>
            </Card>
            {isMapOpen && (
                <MapSheet
                    holders={holders}
                    chosen={address}
                    onChoose={choose}
                    onClose={() => setIsMapOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.dense },
    label: { fontFamily: fonts.medium, paddingHorizontal: spacing.xs },
    card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
