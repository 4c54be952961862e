import { fireEvent, screen } from '@testing-library/react-native';
import { nodesAt } from '../../support/joining';
import { launchConnect, phoneThatFinds, submitEndpoint } from '../../support/joiningScreens';
import { launch, see, tap, type, wait } from '../../support/screens';
import { webServer } from '../../support/strangers';
import { gatewayWith } from '../../support/world';

describe('the form', () => {
    test('starts on port 1438', async () => {
        await launchConnect();

        expect(screen.getByLabelText('Port')).toHaveDisplayValue('1438');
    });

    test('connects to a pasted URL', async () => {
        const gateway = await gatewayWith(nodesAt(1));
        await launchConnect();

        await type('Gateway host', ` WS://${gateway.host}:${gateway.port}/api `);
        await tap('Connect');

        expect(await see('1 online')).toBeVisible();
    });

    test('moves a port that was typed after the host into its own field', async () => {
        await launchConnect();

        await type('Gateway host', 'Localhost:1500');
        await fireEvent(screen.getByLabelText('Gateway host'), 'blur');

        expect(screen.getByLabelText('Gateway host')).toHaveDisplayValue('localhost');
        expect(screen.getByLabelText('Port')).toHaveDisplayValue('1500');
    });

    test.each([
        [{ host: '127.0.1', port: 1438 }, 'An IP address is four numbers with dots between'],
        [{ host: '127.0.0.1', port: 65536 }, 'Ports go from 1 to 65535'],
    ])('says what is wrong with %j', async (endpoint, reason) => {
        await launchConnect();

        await submitEndpoint(endpoint);

        expect(await see(reason)).toBeVisible();
    });

    test.each(['Cancel', 'Back'])('can be used again after %s during a connection', async (button) => {
        const gateway = await gatewayWith([]);
        gateway.faults.set('status', 'silent');
        await launchConnect();
        await submitEndpoint(gateway);

        await tap(button);
        await wait(6000);

        expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
    });

    test('is left with typed text only after a question', async () => {
        await launchConnect();
        await type('Gateway host', 'localhost');

        await tap('Back');
        await tap('Discard');

        expect(await see('No networks yet')).toBeVisible();
    });
});

describe('Find gateways', () => {
    test('leads from a fresh install to the devices in three taps, with nothing typed', async () => {
        const gateway = await gatewayWith(nodesAt(1, 2));
        await launch(phoneThatFinds(gateway));

        await tap('Connect to a network');
        await tap('Find gateways');
        await tap(/127\.0\.0\.1.*2 devices/);

        expect(await see('2 online')).toBeVisible();
    });

    test('says where it looked when it finds nothing', async () => {
        const { port } = await webServer();
        await launchConnect();
        await type('Port', String(port));

        await tap('Find gateways');

        expect(await see(new RegExp(`None answered on port ${port} in 127.0.0.x`))).toBeVisible();
    });

    test('says so off Wi-Fi', async () => {
        const { phone } = await launchConnect();
        phone.wifi.leave();

        await tap('Find gateways');

        expect(await see('Not on Wi-Fi')).toBeVisible();
    });

    test('does not start on an invalid port', async () => {
        const { phone } = await launchConnect();
        const sifts = jest.spyOn(phone.wifi, 'answersHttp');
        await type('Port', '0');

        await tap('Find gateways');
        await see('Ports go from 1 to 65535');

        expect(sifts).not.toHaveBeenCalled();
    });

    test('takes back the complaint about a missing host', async () => {
        const { phone } = await launchConnect();
        phone.wifi.leave();
        await tap('Connect');
        await see("Enter the gateway's host");

        await tap('Find gateways');
        await wait(100);

        expect(screen.queryByText("Enter the gateway's host")).toBeNull();
    });

    test('is not stopped by a double tap', async () => {
        const { phone } = await launchConnect();
        jest.spyOn(phone.wifi, 'answersHttp').mockReturnValue(new Promise(() => {}));

        await tap('Find gateways');
        await tap('Stop search');

        expect(screen.getByText('Searching…')).toBeVisible();
    });

    test.each(['Stop search', 'Back'])('is stopped by %s', async (button) => {
        const { phone } = await launchConnect();
        const sifts = jest.spyOn(phone.wifi, 'answersHttp').mockReturnValue(new Promise(() => {}));
        await tap('Find gateways');
        await see('Looking through 127.0.0.x on port 1438');
        await wait(500);

        await tap(button);

        const [, signal] = sifts.mock.lastCall;
        expect(signal.aborted).toBe(true);
    });
});
