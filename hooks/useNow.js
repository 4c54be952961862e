import { useEffect, useState } from 'react';

// The time, refreshed every `everyMs`. Use it in the smallest component that shows an age.
export default function useNow(everyMs = 15_000) {
    const [now, setNow] = useState(() => Date.now());

    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);

    return now;
}
