import { useEffect, useRef, useState } from 'react';
import useAction from './useAction';
import { useApp } from './useApp';

// `useAction` for a change to the network. `change` is called with `onChecking`, then what `run` was given.
// A change outlives its sheet or screen, so a failure that has nowhere left to show is a toast.
export default function useChange(change, failureTitle) {
    const { toasts } = useApp();
    const [isChecking, setIsChecking] = useState(false);
    const isShown = useRef(false);

    useEffect(() => {
        isShown.current = true;
        return () => {
            isShown.current = false;
        };
    }, []);

    const action = useAction(async (...values) => {
        try {
            await change(() => setIsChecking(true), ...values);
        } catch (error) {
            if (isShown.current) throw error;
            toasts.showError(error, failureTitle);
        } finally {
            setIsChecking(false);
        }
    });

    return { ...action, isChecking };
}
