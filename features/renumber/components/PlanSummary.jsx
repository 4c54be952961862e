import BigFigure from '../../../components/BigFigure';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import useAction from '../../../hooks/useAction';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { formatAddressRange } from '../../../utils/addresses';
import { countOf } from '../../../utils/numbers';
import { checkDevices } from '../services/checkDevices';
import { arrivalsIn } from '../utils/planner';

// Auto-read runs only on Home, so a healthy device can seem offline merely for not having been asked.
function OfflineDevices({ rows }) {
    const isConnected = useIsConnected();
    const network = useNetwork();
    const hwIds = rows.map((row) => row.hwId);
    const check = useAction(() => checkDevices(network, hwIds));
    return (
        <Notice
            icon="access-point-off"
            title={rows.length === 1 ? `${rows[0].name} is offline` : `${rows.length} devices are offline`}
            text="A device must answer to move. The plan stops at the first that does not."
            actions={[{ label: 'Check again', disabled: !isConnected, busy: check.busy, onPress: check.run }]}
        />
    );
}

// The size of a plan that has at least one step, and what may get in its way.
export default function PlanSummary({ steps, rows }) {
    const arrivals = arrivalsIn(steps).map((step) => step.to);
    const parkedCount = steps.length - arrivals.length;
    const offline = rows.filter((row) => row.status === 'offline');

    return (
        <>
            <Card>
                <Row wraps>
                    <BigFigure
                        value={arrivals.length}
                        label={arrivals.length === 1 ? 'device moves' : 'devices move'}
                    />
                    <BigFigure value={steps.length} label={steps.length === 1 ? 'step' : 'steps'} />
                    <BigFigure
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
            {offline.length > 0 && <OfflineDevices rows={offline} />}
        </>
    );
}
