import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AddressStepper from '../../../components/AddressStepper';
import Card from '../../../components/Card';
import FieldLabel from '../../../components/FieldLabel';
import Hint from '../../../components/Hint';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { nextFreeAddress } from '../../../utils/addresses';
import { parseWholeNumber } from '../../../utils/numbers';
import AddressMapSheet from './AddressMapSheet';

// `value` is text. `suggested` is the address that the form started with.
export default function AddressField({ value, suggested, holders, problem, onChange }) {
    const [isMapOpen, setIsMapOpen] = useState(false);
    useAnnouncement(problem);

    const address = parseWholeNumber(value);
    const alternative = problem && nextFreeAddress(holders, address);
    const choose = (chosen) => onChange(String(chosen));

    return (
        <View style={styles.field}>
            <FieldLabel>Address</FieldLabel>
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
                <AddressMapSheet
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
    card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
