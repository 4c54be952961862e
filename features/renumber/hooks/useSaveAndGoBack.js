import { useNavigation } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { useAdapters } from '../../../hooks/useApp';
import useChange from '../../../hooks/useChange';
import useGoBack from '../../../hooks/useGoBack';

// Runs `save({ onChecking })`, and closes the screen if it works.
export default function useSaveAndGoBack(save, { savedText, failedTitle }) {
    const { haptics } = useAdapters();
    const navigation = useNavigation();
    const goBack = useGoBack();

    return useChange(async (onChecking) => {
        await save({ onChecking });
        haptics.success();
        AccessibilityInfo.announceForAccessibility(savedText);
        // Checking lasts for as long as the gateway is away, so the user may have left already.
        if (navigation.isFocused()) goBack();
    }, failedTitle);
}
