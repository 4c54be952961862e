import { Redirect } from 'expo-router';
import { useOpenNetwork } from '../hooks/useApp';

export default function LaunchRoute() {
    return <Redirect href={useOpenNetwork() ? '/home' : '/networks'} />;
}
