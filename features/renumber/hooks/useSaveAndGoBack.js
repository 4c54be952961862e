import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAdapters } from '../../../hooks/useApp';
import useChange from '../../../hooks/useChange';
import useGoBack from '../../../hooks/useGoBack';

// Runs `save({ onChecking })`, and closes the screen if it works. An error shows until `value` is edited.
export default function useSaveAndGoBack(save, { value, savedText, failedTitle }) {
    const { haptics } = useAdapters();
    const navigation = useNavigation();
    const goBack = useGoBack();
    const [triedValue, setTriedValue] = useState(null);

    const change = useChange(async (onChecking) => {
        setTriedValue(value);
        await save({ onChecking });
        haptics.success();
        AccessibilityInfo.announceForAccessibility(savedText);
        // Checking lasts for as long as the gateway is away, so the user may have left already.
        if (navigation.isFocused()) goBack();
    }, failedTitle);

    return { ...change, error: value === triedValue ? change.error : null };
}
