import { Stack } from 'expo-router';
import ToastHost from '../components/ToastHost';
import { stackOptions } from '../constants/navigation';
import CrashScreen from '../features/startup/components/CrashScreen';

export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
    return (
        <>
            <Stack screenOptions={stackOptions} />
            <ToastHost />
        </>
    );
}
