import { screen } from '@testing-library/react-native';
import { launch, see, tap, type } from '../support/screens';
import { gatewayWith } from '../support/world';

test('connecting to a gateway with two devices lists both with their values', async () => {
    const gateway = await gatewayWith([
        { address: 1, hwId: '0A000001', sensors: [{ quantity: 'temperature', value: 21.6 }] },
        { address: 2, hwId: '0A000002', sensors: [{ quantity: 'co2', value: 612 }] },
    ]);
    await launch();

    await tap('Connect to a network');
    await type('Gateway host', gateway.host);
    await type('Port', String(gateway.port));
    await tap('Connect');
    await see('2 online');

    expect(screen.getByTestId('device-0A000001')).toHaveTextContent(/21\.6 °C/);
    expect(screen.getByTestId('device-0A000002')).toHaveTextContent(/612 ppm/);
});
