// Lets Expo's command line work without internet: no version checks, no telemetry, no DevTools download.
export const OFFLINE_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
