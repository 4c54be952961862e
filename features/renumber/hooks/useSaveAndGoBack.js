import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import useGoBack from '../../../hooks/useGoBack';

// Runs `save({ onChecking })` and closes the screen if it works. Checking lasts for as long as the gateway
// is away, so the user may leave meanwhile; a failure then comes as a toast headed `failedTitle`.
export default function useSaveAndGoBack(save, { savedText, failedTitle }) {
    const { adapters, toasts } = useApp();
    const goBack = useGoBack();
    const [isChecking, setIsChecking] = useState(false);
    const isOpen = useRef(false);

    useEffect(() => {
        isOpen.current = true;
        return () => {
            isOpen.current = false;
        };
    }, []);

    const action = useAction(async () => {
        try {
            await save({ onChecking: () => setIsChecking(true) });
            adapters.haptics.success();
            AccessibilityInfo.announceForAccessibility(savedText);
            if (isOpen.current) goBack();
        } catch (error) {
            if (isOpen.current) throw error;
            toasts.showError(error.description ? (error.cause ?? error) : error, failedTitle);
        } finally {
            setIsChecking(false);
        }
    });

    return { ...action, isChecking };
}
