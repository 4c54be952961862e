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

test('a network that began empty on this phone gets no offer', async () => {
    const { gateway } = await launchHomeWith([]);

    gateway.addUnit(UNNAMED);
    await see('1 online');
    await wait(1000);

    expect(offer()).toBeNull();
});

test('the offer waits until the devices have been read', async () => {
    const { gateway } = await launchHomeWith([UNNAMED]);
    gateway.faults.set('sensor.enumerate', 'slow', { delayMs: 2000 });

    gateway.addUnit({ address: 2 });
    await see('Reading devices 1 of 2');

    expect(offer()).toBeNull();
    expect(await see('Import device list')).toBeOnTheScreen();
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
