import { fireEvent, screen } from '@testing-library/react-native';
import { openNodeSocket } from '../../dev/standIns/socket';
import { eventually, launch, tap, type } from './screens';
import { newPhone } from './world';

// A phone on which the default port leads to `gateway`. Tests run side by side, so none can listen on it.
export function phoneThatFinds(gateway) {
    const openSocket = (url) => openNodeSocket(url.replace(':1438/', `:${gateway.port}/`));
    return { ...newPhone(), openSocket };
}

export async function typeEndpoint({ host, port }) {
    await type('Gateway host', host);
    await type('Port', String(port));
}

// A fresh install, on the Connect screen.
export async function launchConnect() {
    const launched = await launch();
    await tap('Connect to a network');
    return launched;
}

export async function submitEndpoint(endpoint) {
    await typeEndpoint(endpoint);
    await tap('Connect');
}

// Jest cannot swipe, so this takes the row's screen reader action. A browser test makes the gesture.
export async function askToDelete(name) {
    const row = await eventually(() => screen.getByRole('button', { name: new RegExp(`${name}.*device`) }));
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}
