import { DarkTheme } from 'expo-router';
import { palette } from './theme';

// The native stacks paint this behind their screens, where it shows while one slides over another.
export const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };

export const stackOptions = {
    // Every screen draws its own header.
    headerShown: false,
    // From iOS 26 a swipe anywhere would go back, even one that was meant for a dimmer.
    fullScreenGestureEnabled: false,
};
