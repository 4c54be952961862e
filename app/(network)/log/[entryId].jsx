import { useLocalSearchParams } from 'expo-router';
import LogEntryScreen from '../../../features/log/components/LogEntryScreen';

export default function LogEntryRoute() {
    return <LogEntryScreen entryId={useLocalSearchParams().entryId} />;
}
