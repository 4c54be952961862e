import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

// True for as long as a tap on this component may have been meant for whatever was there before it.
export default function useHasJustAppeared() {
    const [hasJustAppeared, setHasJustAppeared] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setHasJustAppeared(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return hasJustAppeared;
}
