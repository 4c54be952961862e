import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import TextColumn from '../../../components/TextColumn';
import ThemedText from '../../../components/ThemedText';
import { sizes } from '../../../constants/theme';

function stepsOf({ source, hwId, address, replacesId, state, sentAt }) {
    const isSent = sentAt !== null || ['checking', 'reading'].includes(state);
    return [
        source !== 'manual' && { label: 'Code read', detail: hwId, isDone: true },
        replacesId && { label: 'Unbonding the old unit', isDone: !['waiting', 'unbonding'].includes(state) },
        {
            label: isSent ? 'Sent to the gateway' : 'Waiting for the radio',
            detail: `Address ${address}`,
            isDone: isSent,
        },
        {
            label: state === 'checking' ? 'Asking the gateway' : 'Waiting for the device',
            isDone: state === 'reading',
        },
        { label: 'Reading its sensors', isDone: false },
    ].filter(Boolean);
}

function StepRow({ label, detail, isDone, isCurrent }) {
    return (
        <Row
            accessible
            aria-busy={isCurrent}
            accessibilityHint={isDone ? 'Done' : undefined}
            style={styles.step}
        >
            {isCurrent ? (
                <Spinner />
            ) : (
                <Icon
                    name={isDone ? 'check-circle-outline' : 'circle-outline'}
                    color={isDone ? 'live' : 'inkMuted'}
                />
            )}
            <Row wraps style={styles.words}>
                <TextColumn minWidth={110}>
                    <ThemedText
                        type={isCurrent ? 'bodyStrong' : 'body'}
                        color={isDone || isCurrent ? 'ink' : 'inkMuted'}
                    >
                        {label}
                    </ThemedText>
                </TextColumn>
                {Boolean(detail) && (
                    <ThemedText type="note" color="inkMuted" tabular>
                        {detail}
                    </ThemedText>
                )}
            </Row>
        </Row>
    );
}

// How far a bond that is under way has got.
export default function BondSteps({ bond }) {
    const steps = stepsOf(bond);
    const current = steps.find((step) => !step.isDone);
    return (
        <Card style={styles.card}>
            {steps.map((step, position) => (
                <Fragment key={step.label}>
                    {position > 0 && <Divider />}
                    <StepRow {...step} isCurrent={step === current} />
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    words: { flex: 1, rowGap: 0 },
    step: { minHeight: sizes.touch },
});
