import { screen } from '@testing-library/react-native';
import { launch, launchHomeWith, see, tap, wait } from '../../support/screens';

const UNNAMED = { hwId: '0000000A', address: 1 };
const offer = () => screen.queryByRole('button', { name: 'Import device list' });

test('taking the offer names the devices on Home, and ends the offer', async () => {
    const { phone } = await launchHomeWith([UNNAMED]);
    phone.files.offer('ID,Name\n0000000A,Hall');

    await tap('Import device list');
    await tap('Choose file');
    await tap('Rename 1 device');
    await tap('Done');

    await see('Hall');
    expect(offer()).toBeNull();
});

test.each([
    ['a named device', [UNNAMED, { address: 2, name: 'Hall' }]],
    ['no devices', []],
])('a network with %s gets no offer', async (_, nodes) => {
    await launchHomeWith(nodes);

    expect(offer()).toBeNull();
});

test('a dismissed offer stays away after a restart', async () => {
    const { phone, quit } = await launchHomeWith([UNNAMED]);
    await tap('Dismiss import offer');
    await quit();

    await launch(phone);
    await see('Device 0000000A');
    await wait(500);

    expect(offer()).toBeNull();
});
