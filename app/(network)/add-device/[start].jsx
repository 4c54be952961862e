import { useLocalSearchParams } from 'expo-router';
import AddDeviceFlow from '../../../features/add-device/components/AddDeviceFlow';

export default function AddDeviceFlowRoute() {
    const { start, replaces } = useLocalSearchParams();
    return <AddDeviceFlow start={start} replacesId={replaces} />;
}
