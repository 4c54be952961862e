import { StyleSheet } from 'react-native';
import FormField from '../../../components/FormField';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { RF_CHANNEL_RANGE, TX_POWER_RANGE } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { defaultNetworkName } from '../../../utils/names';
import { rangeProblem } from '../../../utils/numbers';
import { optionalNameProblem } from '../utils/networkNames';

function RadioField({ range, ...fieldProps }) {
    return (
        <FormField
            keyboardType="number-pad"
            selectTextOnFocus
            suffix={`${range.min}–${range.max}`}
            findProblem={(text) => rangeProblem(text, range)}
            style={styles.half}
            {...fieldProps}
        />
    );
}

export default function NewNetworkFields({ control, host, saved, editable }) {
    const everyField = { control, editable, returnKeyType: 'done' };

    return (
        <>
            <ThemedText color="inkSoft">
                It has no bonded devices, so you can start a new network on it.
            </ThemedText>
            {saved && (
                <Hint>{`It is already saved as ${saved.name}. The new network takes that place, and stored device names and readings are kept.`}</Hint>
            )}
            <FormField
                {...everyField}
                name="name"
                label="Network name"
                placeholder={defaultNetworkName(host)}
                autoCapitalize="words"
                autoComplete="off"
                findProblem={optionalNameProblem}
            />
            <Row gap={spacing.sm} style={styles.radio}>
                <RadioField {...everyField} name="rfChannel" label="RF channel" range={RF_CHANNEL_RANGE} />
                <RadioField {...everyField} name="txPower" label="TX power" range={TX_POWER_RANGE} />
            </Row>
            <Hint>Radio options stay editable in Network Settings.</Hint>
        </>
    );
}

const styles = StyleSheet.create({
    radio: { alignItems: 'flex-start' },
    half: { flex: 1 },
});
