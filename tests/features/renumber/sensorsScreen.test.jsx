import { fireEvent, screen } from '@testing-library/react-native';
import { launchHomeWith, see, tap } from '../../support/screens';
import { button, goOffline, seeLabel } from './screens';
import { thermometer } from './support';

const BOILER = {
    address: 1,
    name: 'Boiler',
    sensors: [10, 20, 30, 40, 50].map((value, slot) => thermometer(value, { index: 2 * slot })),
};

async function launchSensors() {
    const world = await launchHomeWith([BOILER]);
    await tap(/Boiler/);
    await tap('Renumber sensors');
    return world;
}

const rowOf = (value) => seeLabel(new RegExp(`^Temperature, ${value}\\.0 °C, index`));

async function move(value, actionName) {
    await fireEvent(await rowOf(value), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a moved row shows its value, its old index and its new one', async () => {
    await launchSensors();

    await move(20, 'moveDown');

    expect(await seeLabel('Temperature, 20.0 °C, index 2 becomes 4')).toBeVisible();
    expect(screen.getByText('2 of 5 sensors get a new index')).toBeVisible();
});

test('the first row cannot move up', async () => {
    await launchSensors();

    expect(await rowOf(10)).toHaveProp('accessibilityActions', [{ name: 'moveDown', label: 'Move down' }]);
});

test('the four values on Home follow a saved order', async () => {
    await launchSensors();
    await move(50, 'moveUp');

    await tap('Save');
    await see('Address 1');
    await tap('Back');

    await seeLabel('Addresses');
    expect(screen.getByText('50.0 °C')).toBeVisible();
    expect(screen.queryByText('40.0 °C')).toBeNull();
});

test("Reset returns to the device's order", async () => {
    await launchSensors();
    await move(20, 'moveUp');

    await tap('Reset');

    expect(await seeLabel('Temperature, 20.0 °C, index 2')).toBeVisible();
    expect(button('Save')).toBeDisabled();
});

test('Read refreshes the values and keeps the unsaved order', async () => {
    const { gateway } = await launchSensors();
    await move(20, 'moveUp');
    gateway.nodeAt(1).sensors[1].value = 27;

    await tap('Read');

    expect(await seeLabel('Temperature, 27.0 °C, index 2 becomes 0')).toBeVisible();
});

test('an unsaved order is kept when the user declines to discard it', async () => {
    await launchSensors();
    await move(20, 'moveUp');

    await tap('Back');
    await tap('Keep editing');

    expect(await seeLabel('Temperature, 20.0 °C, index 2 becomes 0')).toBeVisible();
});

test('discarding an unsaved order leaves without sending it', async () => {
    const { gateway } = await launchSensors();
    await move(20, 'moveUp');

    await tap('Back');
    await tap('Discard');

    expect(await see('Address 1')).toBeVisible();
    expect(gateway.requestsFor('renumber')).toEqual([]);
});

test('a refusal is shown, and the order can be saved again', async () => {
    const { gateway } = await launchSensors();
    gateway.faults.set('renumber', 'refuse');
    await move(20, 'moveUp');

    await tap('Save');

    expect(await see('Device unreachable')).toBeVisible();
    expect(button('Save')).toBeEnabled();
});

test('an order cannot be changed or saved while the gateway is offline', async () => {
    const { gateway } = await launchSensors();
    await move(20, 'moveUp');

    await goOffline(gateway);

    expect(await rowOf(20)).toBeDisabled();
    expect(button('Save')).toBeDisabled();
});

test('an order that is not confirmed after the user has left is explained in a toast', async () => {
    const { gateway } = await launchSensors();
    gateway.faults.set('sensor.enumerate', 'silent');
    await move(20, 'moveUp');
    await tap('Save');

    await tap('Back');

    expect(await see(/has not listed its sensors since/)).toBeOnTheScreen();
});

test('an order stops being called unconfirmed once the device lists it', async () => {
    const { gateway } = await launchSensors();
    gateway.faults.set('sensor.enumerate', 'refuse', { times: 1 });
    await move(20, 'moveUp');
    await tap('Save');
    await see('The new order is not confirmed');

    await tap('Read');

    await seeLabel('Temperature, 20.0 °C, index 0');
    expect(screen.queryByText('The new order is not confirmed')).toBeNull();
});
