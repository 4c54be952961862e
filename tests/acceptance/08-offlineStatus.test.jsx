import { screen } from '@testing-library/react-native';
import { launchHomeWith, wait } from '../support/screens';

const HALL = {
    address: 1,
    hwId: '0A000001',
    sensors: [{ quantity: 'temperature', value: 21.6 }],
    outputs: [{ kind: 'switch' }],
};

test.each([
    ['closes its socket', (gateway) => gateway.stop()],
    ['goes silent', (gateway) => gateway.faults.set('*', 'silent')],
])('a gateway that %s shows as offline within 10 s, over cached values', async (_, stopAnswering) => {
    const { gateway } = await launchHomeWith([HALL]);

    stopAnswering(gateway);
    await wait(10_000);

    expect(screen.getByLabelText('Gateway offline')).toHaveTextContent(/Offline/);
    expect(screen.getByRole('switch', { name: 'Switch 0' })).toBeDisabled();
    expect(screen.getByTestId('device-0A000001')).toHaveTextContent(/as of .*\d\d:\d\d.*21\.6 °C/);
});
