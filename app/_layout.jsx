import { Stack, ThemeProvider, usePathname } from 'expo-router';
import ToastHost from '../components/ToastHost';
import { navigationTheme, stackOptions } from '../constants/navigation';
import CrashScreen from '../features/startup/components/CrashScreen';
import { useOpenNetwork } from '../hooks/useApp';

// The anchor lies under every other screen, so going back ends on Networks however the app was opened.
export const unstable_settings = { anchor: 'networks', screenErrorBoundary: CrashScreen };

export default function RootLayout() {
    const network = useOpenNetwork();
    // On iOS, a swipe that one of the network's screens refuses falls to this stack, and would close them all.
    const isOnHome = usePathname() === '/home';

    return (
        <ThemeProvider value={navigationTheme}>
            <Stack screenOptions={stackOptions}>
                <Stack.Protected guard={Boolean(network)} redirectTo="networks">
                    <Stack.Screen name="(network)" options={{ gestureEnabled: isOnHome }} />
                </Stack.Protected>
            </Stack>
            <ToastHost />
        </ThemeProvider>
    );
}
