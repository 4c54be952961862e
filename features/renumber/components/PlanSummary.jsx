import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { formatAddressRange } from '../../../utils/addresses';
import { countOf } from '../../../utils/numbers';

function Figure({ value, label }) {
    return (
        <View accessible aria-label={`${value} ${label}`} style={styles.figure}>
            <ThemedText type="subtitle" tabular>
                {value}
            </ThemedText>
            <ThemedText type="note" color="inkMuted">
                {label}
            </ThemedText>
        </View>
    );
}

// The size of a plan that has at least one step, and what may get in its way.
export default function PlanSummary({ steps, rows }) {
    const arrivals = steps.filter((step) => !step.parks).map((step) => step.to);
    const parkedCount = steps.length - arrivals.length;
    const offline = rows.filter((row) => row.status === 'offline');

    return (
        <>
            <Card>
                <Row wraps>
                    <Figure
                        value={arrivals.length}
                        label={arrivals.length === 1 ? 'device moves' : 'devices move'}
                    />
                    <Figure value={steps.length} label={steps.length === 1 ? 'step' : 'steps'} />
                    <Figure
                        value={formatAddressRange(Math.min(...arrivals), Math.max(...arrivals))}
                        label="new range"
                    />
                </Row>
                {parkedCount > 0 && (
                    <ThemedText type="note" color="inkSoft">
                        {countOf(parkedCount, 'device goes', 'devices go')} via a spare address to make room.
                    </ThemedText>
                )}
            </Card>
            {offline.length > 0 && (
                <Notice
                    icon="access-point-off"
                    title={
                        offline.length === 1
                            ? `${offline[0].name} is offline`
                            : `${offline.length} devices are offline`
                    }
                    text="A device must answer to move. The plan stops at the first that does not."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1 },
});
