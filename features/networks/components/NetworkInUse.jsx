import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import FactRow from '../../../components/FactRow';
import Hint from '../../../components/Hint';
import ThemedText from '../../../components/ThemedText';
import { TX_POWER_RANGE } from '../../../constants/limits';

export default function NetworkInUse({ status, saved }) {
    return (
        <>
            <ThemedText color="inkSoft">
                It already runs a network, which has been left as it is. Joining changes nothing on it.
            </ThemedText>
            <Card>
                {saved && (
                    <>
                        <FactRow label="Saved as" value={saved.name} />
                        <Divider />
                    </>
                )}
                <FactRow label="RF channel" value={status.rfChannel} />
                <Divider />
                <FactRow label="TX power" value={`${status.txPower} of ${TX_POWER_RANGE.max}`} />
            </Card>
            <Hint>To start afresh, join it and use Clear network in Network Settings.</Hint>
        </>
    );
}
