import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { eventually, launch, launchHomeWith, see, tap } from '../support/screens';
import { newPhone } from '../support/world';

const DEVICE_LINKS = [
    '/device/gone',
    '/device/gone/rename',
    '/device/gone/renumber',
    '/device/gone/sensors',
    '/add-device?replaces=gone',
    '/add-device/manual?replaces=gone',
];
const NETWORK_LINKS = [
    '/home',
    '/add-device',
    '/add-device/qr',
    '/addresses',
    '/find-gateway',
    '/import-list',
    '/log',
    '/log/1',
    '/plan',
    '/settings',
];

async function followFromHome(url) {
    await launchHomeWith([{ address: 1 }]);
    await act(() => router.navigate(url));
}

test.each([...NETWORK_LINKS, ...DEVICE_LINKS])(
    'with no network, a link to %s opens Networks',
    async (url) => {
        await launch(newPhone(), { url });

        expect(await see('No networks yet')).toBeVisible();
    },
);

test.each(DEVICE_LINKS)('a link to %s says that the device has gone', async (url) => {
    await followFromHome(url);

    expect(await see('Device not found')).toBeVisible();
});

test('a device that has gone leads back to Home', async () => {
    await followFromHome('/device/gone/sensors');

    await tap('Back to Home');

    expect(await eventually(() => screen.getByRole('heading', { name: 'Riverside Office' }))).toBeVisible();
});

test('a link to a plan that was never made opens Addresses', async () => {
    await followFromHome('/plan');

    expect(await see('Tick the devices to move')).toBeVisible();
});
