import { useLocalSearchParams } from 'expo-router';
import RenumberDeviceScreen from '../../../../features/renumber/components/RenumberDeviceScreen';

export default function RenumberDeviceRoute() {
    return <RenumberDeviceScreen deviceId={useLocalSearchParams().deviceId} />;
}
