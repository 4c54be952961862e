import { useLocalSearchParams } from 'expo-router';
import AddDeviceSheet from '../../../features/add-device/components/AddDeviceSheet';

export default function AddDeviceRoute() {
    return <AddDeviceSheet replacesId={useLocalSearchParams().replaces} />;
}
