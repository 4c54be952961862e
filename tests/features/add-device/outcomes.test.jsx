import { act, screen } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';
import { useEffect } from 'react';
import { REFUSAL_CODES } from '../../../services/gateway/errors';
import { bondRequests, formValues, openAddSheet, openScanner, scan } from '../../support/addDevice';
import { pressButton, SECOND_SPARE, SPARE } from '../../support/bonding';
import { see, tap, type, wait } from '../../support/screens';

async function bondHall(...fault) {
    const world = await openScanner([], { echoKeys: true });
    if (fault.length > 0) world.gateway.faults.set(...fault);
    await scan(SPARE);
    await type('Address', '7');
    await type('Name', 'Hall');
    await tap('Bond');
    return world;
}

async function bondHallByButton(fault) {
    const { gateway } = await openAddSheet();
    pressButton(gateway, SPARE);
    if (fault) gateway.faults.set('bond.manual', fault);
    await tap('Manual bonding');
    await type('Name', 'Hall');
    await tap('Bond');
}

test('five frames of a code and two taps on Bond send one bond', async () => {
    const { gateway } = await openScanner();
    await scan(SPARE, { frames: 5 });

    const { onClick } = screen.getByRole('button', { name: 'Bond' }).props;
    await act(async () => {
        onClick({});
        onClick({});
    });

    await see('Device 0A1B2C3D is online');
    expect(bondRequests(gateway)).toHaveLength(1);
});

test('success shows the first readings', async () => {
    await bondHall();

    expect(await see('20.4 °C')).toBeVisible();
});

test('a device that did not list its sensors is still reported as bonded', async () => {
    await bondHall('sensor.enumerate', 'refuse');

    expect(await see('Hall is bonded')).toBeVisible();
    expect(screen.getByText('No readings yet')).toBeVisible();
});

test('the screen stays awake until the bond has ended', async () => {
    const locks = new Set();
    jest.spyOn(keepAwake, 'useKeepAwake').mockImplementation(function useLock(tag) {
        useEffect(() => {
            locks.add(tag);
            return () => locks.delete(tag);
        }, [tag]);
    });

    await bondHall('bond.smart', 'slow', { delayMs: 3000 });
    expect(locks.size).toBe(1);

    await see('Hall is online');
    expect(locks.size).toBe(0);
});

test('a dropped link shows "Checking…" and then the real outcome', async () => {
    await bondHall('bond.smart', 'dropAfter');

    expect(await see('Checking…')).toBeVisible();
    expect(await see('Hall is online')).toBeVisible();
});

test.each(REFUSAL_CODES)('after the refusal %s, scanning again keeps the name and address', async (code) => {
    await bondHall('bond.smart', 'refuse', { code });

    await tap('Scan again');
    await scan(SPARE);

    expect(await formValues()).toEqual({ address: '7', name: 'Hall' });
});

test('scanning again warns if the label is not the one that failed', async () => {
    await bondHall('bond.smart', 'refuse');

    await tap('Scan again');
    await scan(SECOND_SPARE);

    expect(await see('This is a different device')).toBeVisible();
});

test('when another phone took the address, the next one is suggested', async () => {
    const { gateway } = await bondHall('bond.smart', 'slow', { delayMs: 1000 });
    gateway.addUnit({ address: 7 });
    await see(/The next free address is 8/);

    await tap('Scan again');
    await scan(SPARE);

    expect(await formValues()).toEqual({ address: '8', name: 'Hall' });
});

test.each([
    ['Added Hall', false],
    ['Could not add Hall', true],
])('Home says "%s" to a user who left during the bond', async (notice, dead) => {
    const { gateway } = await bondHall('bond.smart', 'slow', { delayMs: 3000 });
    gateway.mesh.unitWithId(SPARE.hwId).dead = dead;

    await tap('Close');

    expect(await see(notice)).toBeVisible();
});

test('Home says nothing of a success that the user has seen', async () => {
    await bondHall();

    await tap('Done');
    await wait(500);

    expect(screen.queryByText('Added Hall')).toBeNull();
});

test('a key that the gateway echoes reaches no message or console line', async () => {
    const spies = ['log', 'info', 'warn', 'error', 'debug'].map((method) => jest.spyOn(console, method));

    await bondHall('bond.smart', 'refuse', { code: 'bad_key' });
    await see('The gateway refused');

    expect(screen.queryByText(new RegExp(SPARE.key, 'i'))).toBeNull();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a manual bond shows the device's ID afterwards", async () => {
    await bondHallByButton();

    await see('Hall is online');
    expect(screen.getByText('0A1B2C3D')).toBeVisible();
});

test('a manual bond whose reply was lost shows the ID to check', async () => {
    await bondHallByButton('dropAfter');

    await see('Is this Hall?');

    expect(screen.getByText('0A1B2C3D')).toBeVisible();
});

test('a manual bond whose reply was lost gets its name once it is confirmed', async () => {
    await bondHallByButton('dropAfter');

    await tap('Yes, this is it');

    expect(await see('Hall is online')).toBeVisible();
});
