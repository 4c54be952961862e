import { useRouter } from 'expo-router';
import Card from '../../../components/Card';
import Fill from '../../../components/Fill';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import ThemedText from '../../../components/ThemedText';
import { formatEndpoint } from '../../../utils/hosts';

export default function EditNetworkRow({ record }) {
    const router = useRouter();

    return (
        <Card
            onPress={() => router.navigate({ pathname: '/edit-network', params: { networkId: record.id } })}
        >
            <Row>
                <Fill>
                    <ThemedText type="note" color="inkMuted">
                        Name, host and port
                    </ThemedText>
                    <ThemedText type="label">{record.name}</ThemedText>
                    <ThemedText type="mono" color="inkSoft">
                        {formatEndpoint(record)}
                    </ThemedText>
                </Fill>
                <Icon name="chevron-right" color="inkMuted" />
            </Row>
        </Card>
    );
}
