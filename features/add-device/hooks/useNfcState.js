import { useEffect, useState } from 'react';
import { useAdapters } from '../../../hooks/useApp';

// 'missing', 'off' or 'on', and null until the phone has answered.
export default function useNfcState() {
    const { appState, nfc } = useAdapters();
    const [state, setState] = useState(null);

    useEffect(() => {
        // Android cannot answer while the app has no activity, so it is asked again on each return.
        const ask = () => nfc.getState().then(setState, () => setState((known) => known ?? 'missing'));
        ask();
        const stopListening = [nfc.onStateChange(ask), appState.onActive(ask)];
        return () => stopListening.forEach((stop) => stop());
    }, [appState, nfc]);

    return state;
}
