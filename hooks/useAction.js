import { useRef, useState } from 'react';
import { useAdapters } from './useApp';

// Tracks something slow that a button starts. A second tap while it runs does nothing.
export default function useAction(action) {
    const { haptics } = useAdapters();
    const isRunning = useRef(false);
    const [state, setState] = useState({ busy: false, error: null });

    async function run(...values) {
        if (isRunning.current) return;
        isRunning.current = true;
        setState({ busy: true, error: null });
        try {
            await action(...values);
            setState({ busy: false, error: null });
        } catch (error) {
            haptics.error();
            setState({ busy: false, error });
        }
        isRunning.current = false;
    }

    return { ...state, run };
}
