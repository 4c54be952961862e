import { Stack } from 'expo-router';
import ToastHost from '../components/ToastHost';
import { stackOptions } from '../constants/navigation';
import CrashScreen from '../features/startup/components/CrashScreen';
import { useOpenNetwork } from '../hooks/useApp';

// The anchor lies under every other screen, so going back ends on Networks however the app was opened.
export const unstable_settings = { anchor: 'networks', screenErrorBoundary: CrashScreen };

export default function RootLayout() {
    const network = useOpenNetwork();

    return (
        <>
            <Stack screenOptions={stackOptions}>
                <Stack.Protected guard={Boolean(network)} redirectTo="networks">
                    <Stack.Screen name="(network)" />
                </Stack.Protected>
            </Stack>
            <ToastHost />
        </>
    );
}
