import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useOpenNetwork } from '../hooks/useApp';

// A link can lead here while the app is running, when a redirect would open a second Home.
export default function LaunchRoute() {
    const router = useRouter();
    const start = useOpenNetwork() ? '/home' : '/networks';
    useEffect(() => {
        router.dismissTo(start);
    }, [router, start]);
    return null;
}
