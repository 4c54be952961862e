import { useLocalSearchParams } from 'expo-router';
import EditNetworkScreen from '../features/networks/components/EditNetworkScreen';

export default function EditNetworkRoute() {
    const { networkId } = useLocalSearchParams();
    return <EditNetworkScreen networkId={String(networkId)} />;
}
