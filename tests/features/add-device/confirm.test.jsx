import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { deviceCode } from '../../../dev/gateway/units';
import { insertDevices } from '../../../services/database/devices';
import { findCamera, formValues, openAddSheet, openScanner, scan } from '../../support/addDevice';
import { SPARE } from '../../support/bonding';
import { eventually, see, tap, type, wait } from '../../support/screens';
import { gatewayWith, saveNetwork } from '../../support/world';

const HALL = { address: 2, name: 'Hall' };
const HEARTBEAT_MS = 5000;
const bondButton = () => screen.getByRole('button', { name: 'Bond' });

async function openForm() {
    const world = await openScanner([HALL]);
    await scan(SPARE);
    return world;
}

test('the stepper skips addresses in use', async () => {
    await openForm();

    await tap('Higher address');

    expect(await formValues()).toMatchObject({ address: '3' });
});

test('an address can be picked on the map', async () => {
    await openForm();

    await tap('Address map');
    await tap(/^Address 12\b/);

    expect(await formValues()).toMatchObject({ address: '12' });
});

test.each([
    ['Address', '2', 'Address 2 is used by Hall'],
    ['Address', '240', 'Choose an address from 1 to 239'],
    ['Name', ' hall ', 'Hall is already the name of address 2'],
    ['Name', 'x'.repeat(41), 'A name has at most 40 characters'],
])('%s "%s" is refused as it is typed', async (field, text, problem) => {
    await openForm();

    await type(field, text);

    expect(await see(problem)).toBeVisible();
    expect(bondButton()).toBeDisabled();
});

test('a name that is too long for its field is also shown whole', async () => {
    await openForm();

    await type('Name', 'Second floor north meeting room, desk 09');

    expect(await see('Second floor north meeting room, desk 09')).toBeVisible();
});

test('the next address is offered when another phone takes this one', async () => {
    const { gateway } = await openForm();

    gateway.addUnit({ address: 1 });
    await tap('Use 3');

    expect(await formValues()).toMatchObject({ address: '3' });
});

test('Bond is off while the gateway is offline', async () => {
    const { gateway } = await openForm();

    await act(gateway.stop);

    await eventually(() => expect(bondButton()).toBeDisabled());
});

test('a typed name is not lost without a question', async () => {
    await openForm();
    await type('Name', 'Lobby');

    await tap('Back');
    await tap('Keep editing');

    expect(await formValues()).toMatchObject({ name: 'Lobby' });
});

test("going back, by Android's own button where there is one, returns to the scanner", async () => {
    await openForm();

    if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    else await tap('Back');

    expect(await findCamera()).toBeVisible();
});

test('a device that is no longer bonded is offered its own name', async () => {
    const { gateway } = await openScanner([HALL]);
    const hall = gateway.nodeAt(2);
    gateway.removeNode(2);
    await wait(HEARTBEAT_MS);

    await scan(hall);

    expect(await formValues()).toMatchObject({ name: 'Hall' });
    expect(bondButton()).toBeEnabled();
});

test('a device that is no longer bonded can be removed to free its name', async () => {
    const { gateway } = await openForm();
    gateway.removeNode(2);
    await type('Name', 'Hall');

    await tap('Remove the old device');
    await tap('Remove from this phone');

    await eventually(() => expect(bondButton()).toBeEnabled());
});

test('a device that another saved network holds says so', async () => {
    const { app } = await openScanner();
    const depotId = await saveNetwork(app, await gatewayWith([]), 'Depot');
    await app.database.write((sql) => insertDevices(sql, depotId, [{ ...SPARE, address: 4, name: 'Dock' }]));

    await scan(SPARE);

    expect(await see('Already in Depot')).toBeVisible();
});

test.each([
    ['a whole code leads to its ID', `${deviceCode(SPARE)} `, '0A1B2C3D'],
    [
        'small letters and gaps do no harm',
        'mesh; id: 0a1b 2c3d; key: 00112233 44556677 8899aabb ccddeeff;',
        '0A1B2C3D',
    ],
    ['a near miss is unrecognised', deviceCode(SPARE).slice(0, -1), 'Unrecognised device code'],
])('entered by hand, %s', async (_, text, shown) => {
    await openAddSheet();
    await tap('Enter code');

    await type('Device code', text);
    await tap('Continue');

    expect(await see(shown)).toBeVisible();
});

test('the keyboard is told not to learn a code that is entered by hand', async () => {
    await openAddSheet();

    await tap('Enter code');

    expect((await eventually(() => screen.getByLabelText('Device code'))).props).toMatchObject({
        autoCorrect: false,
        keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
    });
});
