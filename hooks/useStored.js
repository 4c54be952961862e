import { useEffect, useState } from 'react';
import { useApp } from './useApp';

// Runs `query(sql)`, and again whenever `query` or `version` changes, so `query` must be memoised.
// `data` is undefined until the first answer, and stays while the next is on its way.
export default function useStored(query, version) {
    const { database } = useApp();
    const [result, setResult] = useState({});
    const [attempt, setAttempt] = useState(1);

    // The database answers in the order it was asked, so an older result cannot replace a newer one.
    useEffect(() => {
        database.read(query).then(
            (data) => setResult({ data }),
            (error) => setResult({ error }),
        );
    }, [database, query, version, attempt]);

    return { ...result, tryAgain: () => setAttempt(attempt + 1) };
}
