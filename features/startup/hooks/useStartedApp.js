import { useEffect, useState } from 'react';
import { startApp } from '../../../services/app';

// Gives `app` once it has started, or the `error` that stopped it.
export default function useStartedApp(adapters) {
    const [result, setResult] = useState({});
    const [attempt, setAttempt] = useState(1);

    useEffect(() => {
        const starting = startApp(adapters).then(
            (app) => ({ app }),
            (error) => ({ error }),
        );
        starting.then(setResult);
        return () => {
            starting.then(({ app }) => app?.stop());
        };
    }, [adapters, attempt]);

    return { ...result, tryAgain: () => setAttempt(attempt + 1) };
}
