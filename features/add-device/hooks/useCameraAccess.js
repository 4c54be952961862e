import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useAdapters } from '../../../hooks/useApp';

// Asks for the camera the first time. `permission` is null until the phone has answered.
export default function useCameraAccess() {
    const { appState } = useAdapters();
    const [permission, ask, refresh] = useCameraPermissions();
    const wasNeverAsked = permission?.status === 'undetermined';

    useEffect(() => {
        if (wasNeverAsked) ask();
    }, [wasNeverAsked, ask]);

    // The library does not notice a change made in Settings.
    useEffect(() => appState.onActive(refresh), [appState, refresh]);

    return { permission, ask };
}
