import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { appState } from '../../../services/phone/appState';
import { wifi } from '../../../services/phone/wifi';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('only a return to active counts as coming to the front', () => {
    const listener = jest.fn();
    appState.onActive(listener);
    const [, emit] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emit(state));

    expect(listener).toHaveBeenCalledTimes(1);
});

test('Wi-Fi coming back is reported once, however often Android repeats it', () => {
    const listener = jest.fn();
    wifi.onChange(listener);
    const [emit] = Network.addNetworkStateListener.mock.lastCall;

    emit({ type: 'NONE', isConnected: false });
    emit({ type: 'WIFI', isConnected: true });
    emit({ type: 'WIFI', isConnected: true });

    expect(listener).toHaveBeenCalledTimes(1);
});
