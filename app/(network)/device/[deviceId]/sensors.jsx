import { useLocalSearchParams } from 'expo-router';
import RenumberSensorsScreen from '../../../../features/renumber/components/RenumberSensorsScreen';

export default function RenumberSensorsRoute() {
    return <RenumberSensorsScreen deviceId={useLocalSearchParams().deviceId} />;
}
