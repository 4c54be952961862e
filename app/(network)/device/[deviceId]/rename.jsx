import { useLocalSearchParams } from 'expo-router';
import RenameScreen from '../../../../features/device/components/RenameScreen';

export default function RenameRoute() {
    return <RenameScreen deviceId={useLocalSearchParams().deviceId} />;
}
