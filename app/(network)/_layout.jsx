import { Stack } from 'expo-router';
import { stackOptions } from '../../constants/navigation';
import BondFeedback from '../../features/add-device/components/BondFeedback';
import { useOpenNetwork } from '../../hooks/useApp';
import { NetworkContext } from '../../hooks/useNetwork';

// The sheet slides in by itself, over the screen that opened it.
const SHEET = {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
};
// A swipe would close every step at once, and lose what was typed.
const OWN_BACK_BUTTON = { gestureEnabled: false };

// Going back from a linked screen leads to Home.
export const unstable_settings = { anchor: 'home' };

// Every route in this folder belongs to the open network.
export default function NetworkLayout() {
    const network = useOpenNetwork();
    if (!network) return null;

    return (
        <NetworkContext key={network.id} value={network}>
            <Stack screenOptions={stackOptions}>
                <Stack.Screen name="home" />
                <Stack.Screen name="add-device/index" options={SHEET} />
                <Stack.Screen name="add-device/[start]" options={OWN_BACK_BUTTON} />
            </Stack>
            <BondFeedback />
        </NetworkContext>
    );
}
