import { screen, userEvent } from '@testing-library/react-native';
import { launchHomeWith, tap, type, wait } from '../support/screens';

test('renumbering a device to a used address is refused, and no address changes', async () => {
    const { gateway, network } = await launchHomeWith([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Kitchen' },
    ]);
    await tap(/Kitchen/);
    await tap('Renumber');

    await type('New address', '1');
    await userEvent.press(screen.getByRole('button', { name: 'Renumber' }));
    await wait(1000);

    expect(screen.getByText('Address 1 is used by Hall')).toBeVisible();
    expect(gateway.requestsFor('renumber')).toEqual([]);
    expect(network.bondedDevices()).toMatchObject([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Kitchen' },
    ]);
});
