import { screen } from '@testing-library/react-native';
import { openScanner, scan } from '../support/addDevice';
import { SPARE } from '../support/bonding';
import { see, tap, type } from '../support/screens';

test('a scanned device that is named Hall is online on Home within 30 s', async () => {
    const { gateway } = await openScanner([], { realistic: true });

    await scan(SPARE);
    await type('Name', 'Hall');
    await tap('Bond');
    await see('Hall is online', { withinMs: 30_000 });
    await tap('Done');

    await see('Riverside Office');
    expect(screen.getByTestId('device-0A1B2C3D')).toHaveTextContent(/Hall.*Online/);
    expect(gateway.nodeAt(1).hwId).toBe(SPARE.hwId);
});
