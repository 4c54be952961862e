import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { listNetworks } from '../../../services/database/networks';

// Read each time the screen comes to the front. `networks` is null until the first read has ended.
export default function useSavedNetworks() {
    const { database } = useApp();
    const [result, setResult] = useState({ networks: null, error: null });

    const reload = useCallback(() => {
        database.read(listNetworks).then(
            (networks) => setResult({ networks, error: null }),
            (error) => setResult({ networks: null, error }),
        );
    }, [database]);
    useFocusEffect(reload);

    return { ...result, reload };
}
