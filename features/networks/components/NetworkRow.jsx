import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Fill from '../../../components/Fill';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import useNow from '../../../hooks/useNow';
import { formatEndpoint } from '../../../utils/hosts';
import { countOf } from '../../../utils/numbers';
import { formatAge } from '../../../utils/times';

export default function NetworkRow({ network, onPress }) {
    const now = useNow();
    return (
        <Card onPress={onPress}>
            <Row>
                <IconDisc icon="graph-outline" />
                <Fill>
                    <ThemedText type="label">{network.name}</ThemedText>
                    <ThemedText type="mono" color="inkMuted">
                        {formatEndpoint(network)}
                    </ThemedText>
                </Fill>
                <Icon name="chevron-right" color="inkMuted" />
            </Row>
            <Divider />
            <Row spread wraps>
                <Hint icon="chip" color="inkSoft">
                    {countOf(network.deviceCount, 'device')}
                </Hint>
                <ThemedText type="note" color="inkMuted">
                    {network.lastConnectedAt
                        ? `Last connected ${formatAge(network.lastConnectedAt, now)}`
                        : 'Not connected yet'}
                </ThemedText>
            </Row>
        </Card>
    );
}
