import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { nodesAt, savedNetworks } from '../../support/joining';
import { launchConnect, submitEndpoint } from '../../support/joiningScreens';
import { see, tap, type } from '../../support/screens';
import { webServer } from '../../support/strangers';
import { gatewayWith } from '../../support/world';

async function failToReachGateway(prepare) {
    const gateway = await gatewayWith(nodesAt(1));
    const launched = await launchConnect();
    await gateway.stop();
    prepare?.(launched.phone);
    await type('Name (optional)', 'Maple Street');
    await submitEndpoint(gateway);
    await see('Gateway unreachable');
    return { ...launched, gateway };
}

describe('a failure', () => {
    test('can be tried again', async () => {
        const { gateway } = await failToReachGateway();
        await gateway.start();

        await tap('Try again');

        expect(await see('1 online')).toBeVisible();
    });

    test.each([
        ['Edit host and port', () => tap('Edit host and port')],
        ["the system's back", () => act(() => router.back())],
    ])('keeps the form for %s', async (_, goBack) => {
        const { gateway } = await failToReachGateway();

        await goBack();

        expect(screen.getByLabelText('Gateway host')).toHaveDisplayValue(gateway.host);
        expect(screen.getByLabelText('Port')).toHaveDisplayValue(String(gateway.port));
        expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Maple Street');
    });

    test("has hints that fit the phone's connection", async () => {
        await failToReachGateway((phone) => phone.wifi.leave({ usesMobileData: true }));

        expect(await see('Mobile data off?')).toBeVisible();
    });

    test('links to Settings for the local network permission', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        await failToReachGateway();

        await tap('Open settings');

        expect(openSettings).toHaveBeenCalledTimes(1);
    });

    test('under the permission prompt is retried by itself, and saves one network', async () => {
        const { app, gateway, phone } = await failToReachGateway(({ appState }) =>
            appState.change('inactive'),
        );
        await gateway.start();

        await act(() => phone.appState.change('active'));
        await see('1 online');

        expect(await savedNetworks(app)).toMatchObject([{ name: 'Maple Street' }]);
    });

    test('says so if the socket opened but nothing answered', async () => {
        const gateway = await gatewayWith([]);
        gateway.faults.set('status', 'silent');
        await launchConnect();

        await submitEndpoint(gateway);
        await see('Gateway unreachable', { withinMs: 5000 });

        expect(screen.getByText(/opened, but nothing answered/)).toBeVisible();
    });

    test('names a web server as the reason for "Not a compatible gateway"', async () => {
        const server = await webServer();
        await launchConnect();

        await submitEndpoint(server);
        await see('Not a compatible gateway');

        expect(screen.getByText(/^A web server answered/)).toBeVisible();
    });

    test('to save is not blamed on the gateway', async () => {
        const gateway = await gatewayWith(nodesAt(1));
        const { app } = await launchConnect();
        await app.database.read((sql) => sql.run('PRAGMA query_only = ON'));

        await submitEndpoint(gateway);
        await see('Could not save');

        expect(screen.queryByText('What to check')).toBeNull();
    });
});
