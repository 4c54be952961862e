import { act, fireEvent, screen } from '@testing-library/react-native';
import * as readings from '../../../utils/readings';
import { eventually, launch, launchHomeWith, see, tap, type, wait } from '../../support/screens';

const HALL = { address: 1, hwId: '0A000001', name: 'Hall' };
const LOFT = { address: 2, hwId: '0A000002', name: 'Loft' };
const hallCard = () => screen.getByTestId('device-0A000001');
const withValues = (...values) => ({ ...HALL, sensors: values.map((value) => ({ quantity: 'co2', value })) });

test('a network without devices offers to add one', async () => {
    await launchHomeWith([]);

    expect(screen.getByText('No devices bonded')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add device' })).toBeEnabled();
});

test('a card shows at most four values', async () => {
    await launchHomeWith([withValues(401, 402, 403, 404, 405)]);

    expect(hallCard()).toHaveTextContent(/401.*402.*403.*404/);
    expect(hallCard()).not.toHaveTextContent(/405/);
});

test('a failed sensor shows "No reading"', async () => {
    await launchHomeWith([withValues(null)]);

    expect(hallCard()).toHaveTextContent(/Online.*No reading/);
});

test("an unknown quantity goes by the gateway's name and unit", async () => {
    await launchHomeWith([{ ...HALL, sensors: [{ quantity: 'illuminance', unit: 'lx', value: 320 }] }]);

    expect(hallCard()).toHaveTextContent(/320 lxilluminance/);
});

test('search leaves only the devices that match', async () => {
    await launchHomeWith([HALL, LOFT]);

    await type('Search name, address or ID', 'lof');

    expect(await see('1 of 2 devices')).toBeVisible();
    expect(screen.queryByText('Hall')).toBeNull();
});

test('a switch is pending until the device answers', async () => {
    const { gateway } = await launchHomeWith([{ ...HALL, outputs: [{ kind: 'switch' }] }]);
    gateway.faults.set('output.set', 'slow', { delayMs: 2000 });

    await tap('Switch 0', { role: 'switch' });
    expect(screen.getByRole('switch', { name: 'Switch 0', checked: true })).toBeBusy();

    await wait(3000);
    expect(screen.getByRole('switch', { name: 'Switch 0', checked: true })).not.toBeBusy();
});

test("a dimmer's switch goes back to its last level", async () => {
    const { gateway } = await launchHomeWith([{ ...HALL, outputs: [{ kind: 'dimmer', value: 35 }] }]);

    await tap('Dimmer 0', { role: 'switch' });
    await tap('Dimmer 0', { role: 'switch' });
    await wait(500);

    expect(gateway.requestsFor('output.set').map((request) => request.args.value)).toEqual([0, 35]);
});

test("a screen reader's step moves a dimmer by ten", async () => {
    const { gateway } = await launchHomeWith([{ ...HALL, outputs: [{ kind: 'dimmer', value: 35 }] }]);

    await fireEvent(screen.getByLabelText('Dimmer 0 level'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });
    await wait(500);

    expect(gateway.nodeAt(1).outputs[0].value).toBe(45);
});

test('pulling to refresh reads every device', async () => {
    const { gateway } = await launchHomeWith([HALL, LOFT]);

    await act(() => screen.getByTestId('device-list').props.refreshControl.props.onRefresh());

    expect(gateway.requestsFor('sensor.read').map((request) => request.addr)).toEqual([1, 2]);
});

test('a reading redraws only its own card', async () => {
    const { network } = await launchHomeWith([withValues(401), LOFT, { address: 3 }]);
    const formatValue = jest.spyOn(readings, 'formatValue');

    await act(() => network.readDevice(network.deviceAt(1).id));

    expect(formatValue.mock.calls).toEqual([['co2', 401]]);
});

test('only a few of 239 cards are drawn', async () => {
    await launchHomeWith(Array.from({ length: 239 }, (_, position) => ({ address: position + 1 })));

    expect(screen.getByText('239 devices')).toBeVisible();
    expect(screen.getAllByTestId(/^device-[0-9A-F]{8}$/).length).toBeLessThan(20);
});

test('a device that is no longer bonded is left out of the count', async () => {
    const { gateway } = await launchHomeWith([HALL, LOFT]);

    gateway.removeNode(1);

    expect(await see('No longer bonded')).toBeVisible();
    expect(screen.getByText('1 device')).toBeVisible();
});

test.each(['Remove Hall', 'Remove all'])(
    '"%s" forgets a device that is no longer bonded without a request',
    async (button) => {
        const { gateway } = await launchHomeWith([HALL, LOFT]);
        gateway.removeNode(1);

        await tap(button);
        await tap('Remove from this phone');

        await eventually(() => expect(screen.queryByText('Hall')).toBeNull());
        expect(gateway.requests.filter((request) => request.cmd !== 'status')).toEqual([]);
    },
);

test('the app reopens on its stored values with the gateway off', async () => {
    const { gateway, phone, quit } = await launchHomeWith([withValues(612)]);
    await quit();
    await gateway.stop();

    await launch(phone);

    expect(await see('612 ppm')).toBeVisible();
});

test('tapping a card opens its device', async () => {
    await launchHomeWith([HALL]);

    await tap(/Hall/);

    expect(await see('Last seen')).toBeVisible();
});
