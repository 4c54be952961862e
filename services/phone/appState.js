import { AppState } from 'react-native';

export const appState = {
    // iOS is `inactive` under its own prompts and sheets, with the app still on the screen.
    isInFront: () => AppState.currentState !== 'background',

    onActive(listener) {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
        return () => subscription.remove();
    },
};
