import { screen } from '@testing-library/react-native';
import { launchHomeWith, see, tap } from '../support/screens';

test('an unbonded device is gone from Home and from the gateway', async () => {
    const { gateway } = await launchHomeWith([{ address: 1, name: 'Hall' }]);

    await tap(/Hall/);
    await tap('Unbond device');
    await tap('Unbond');

    expect(await see('No devices bonded')).toBeOnTheScreen();
    expect(screen.queryByText('Hall')).toBeNull();
    expect(gateway.nodeAt(1)).toBeUndefined();
});
