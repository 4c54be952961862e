import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { palette } from '../../../constants/theme';
import { AppContext } from '../../../hooks/useApp';
import useAppFonts from '../hooks/useAppFonts';
import useStartedApp from '../hooks/useStartedApp';
import StartupFailure from './StartupFailure';

SplashScreen.preventAutoHideAsync();

// Keeps the splash up until the fonts and the stored data are ready.
export default function Startup({ adapters, children }) {
    const { app, error, tryAgain } = useStartedApp(adapters);
    const isReady = useAppFonts() && Boolean(app || error);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
        <GestureHandlerRootView style={styles.ground}>
            <StatusBar style="light" />
            {isReady && error && <StartupFailure error={error} onTryAgain={tryAgain} />}
            {isReady && app && <AppContext value={app}>{children}</AppContext>}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    ground: { flex: 1, backgroundColor: palette.screen },
});
