import { useEffect } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import Toggle from '../../../components/Toggle';
import { spacing } from '../../../constants/theme';
import NumberSetting from './NumberSetting';
import Section from './Section';

export default function SettingsFields({ control, trigger, editable, isRadioFree }) {
    const { field: logging } = useController({ control, name: 'loggingOn' });
    const { dirtyFields } = useFormState({ control });
    const interval = useWatch({ control, name: 'intervalSec' });

    // Whether the timeout is long enough depends on the interval.
    useEffect(() => {
        trigger('onlineTimeoutSec');
    }, [interval, trigger]);

    // A radio value that has been typed stays open, or it could be neither saved nor taken back.
    const isRadioOpen = isRadioFree || Boolean(dirtyFields.rfChannel || dirtyFields.txPower);
    const radioSetting = { control, editable: editable && isRadioOpen, style: styles.half };
    const phoneSetting = { control, editable };

    return (
        <>
            <Section title="Reading">
                <NumberSetting
                    {...phoneSetting}
                    name="intervalSec"
                    label="Auto-read interval (seconds)"
                    help="Auto-read runs while Home is open."
                />
                <NumberSetting
                    {...phoneSetting}
                    name="onlineTimeoutSec"
                    label="Online timeout (seconds)"
                    placeholder="3 × the interval"
                    suffix={null}
                    help="A device that is silent for longer shows as offline."
                />
            </Section>
            <Section title="Radio">
                <Row wraps style={styles.pair}>
                    <NumberSetting {...radioSetting} name="rfChannel" label="RF channel" />
                    <NumberSetting {...radioSetting} name="txPower" label="TX power" />
                </Row>
            </Section>
            <Section title="Log">
                <Card style={styles.logging}>
                    <Row>
                        <Fill>
                            <ThemedText type="bodyStrong">Logging</ThemedText>
                        </Fill>
                        <ThemedText type="note" color="inkSoft">
                            {logging.value ? 'On' : 'Off'}
                        </ThemedText>
                        <Toggle
                            label="Logging"
                            value={logging.value}
                            disabled={!editable}
                            onChange={logging.onChange}
                        />
                    </Row>
                </Card>
                <NumberSetting
                    {...phoneSetting}
                    name="logRetentionDays"
                    label="Log retention (days)"
                    help="Older entries are deleted once a day."
                />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    pair: { alignItems: 'flex-start' },
    half: { flexGrow: 1, flexBasis: 130 },
    logging: { paddingVertical: spacing.dense },
});
