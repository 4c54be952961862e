import { useLocalSearchParams } from 'expo-router';
import DeviceScreen from '../../../../features/device/components/DeviceScreen';

export default function DeviceRoute() {
    return <DeviceScreen deviceId={useLocalSearchParams().deviceId} />;
}
