import { act, screen } from '@testing-library/react-native';
import { clearLog } from '../../../features/log/services/clearLog';
import { storeLogEntries } from '../../support/history';
import { launchHomeWith, see, tap, wait } from '../../support/screens';
import { logOf } from '../../support/world';

const HALL = { address: 1, hwId: '0A000001' };
const LOFT = { address: 2, hwId: '0A000002' };

async function openLogWith(entries) {
    const world = await launchHomeWith([
        { ...HALL, name: 'Hall' },
        { ...LOFT, name: 'Loft' },
    ]);
    await clearLog(world.network);
    await storeLogEntries(world.network, entries);
    await tap('Log');
    await wait(100);
    return world;
}

async function shownRows() {
    await wait(100);
    return screen.getAllByLabelText(/^(Out|In), /).map((row) => row.props.accessibilityLabel);
}

test('entries are listed newest first, with all their columns', async () => {
    await openLogWith([
        { ...HALL, length: 52 },
        { ...HALL, direction: 'in', status: 'timeout', length: 0 },
    ]);

    expect(await shownRows()).toEqual([
        expect.stringMatching(/^In, sensor.read, Address 1, Hall, Timeout, 0 bytes, .*\d\d:\d\d:\d\d$/),
        expect.stringMatching(/^Out, sensor.read, Address 1, Hall, OK, 52 bytes, .*\d\d:\d\d:\d\d$/),
    ]);
});

test('the device, direction and error filters combine', async () => {
    const wanted = { ...LOFT, direction: 'in', status: 'error' };
    await openLogWith([
        wanted,
        { ...wanted, ...HALL },
        { ...wanted, direction: 'out' },
        { ...wanted, status: 'ok' },
    ]);

    await tap('All devices');
    await tap('Loft', { role: 'radio' });
    await tap('In', { role: 'radio' });
    await tap('Errors only', { role: 'switch' });

    expect(await shownRows()).toEqual([expect.stringMatching(/^In, .*Loft, Error/)]);
});

test('the device filter follows a device back through its old addresses', async () => {
    await openLogWith([{ ...LOFT, address: 1 }, HALL, LOFT]);

    await tap('All devices');
    await tap('Loft', { role: 'radio' });

    expect(await shownRows()).toEqual([
        expect.stringContaining('Address 2, Loft'),
        expect.stringContaining('Address 1, Loft'),
    ]);
});

test('filters that match nothing can be dropped with one tap', async () => {
    await openLogWith([HALL]);

    await tap('Errors only', { role: 'switch' });
    await tap('Show all entries');

    expect(await shownRows()).toHaveLength(1);
});

test('an entry opens to its hex and JSON, both selectable', async () => {
    await openLogWith([{ payloadHex: '0500ff', json: '{"id":"r17"}' }]);

    await tap(/^Out, sensor.read/);

    expect(await see('0500ff')).toHaveProp('selectable', true);
    expect(await see('{"id":"r17"}')).toHaveProp('selectable', true);
});

test('an entry that has been dropped meanwhile says so', async () => {
    const { network } = await openLogWith([HALL]);
    await clearLog(network);

    await tap(/^Out, sensor.read/);

    expect(await see('Entry not found')).toBeOnTheScreen();
});

test('traffic that comes while the log is open is one tap away', async () => {
    const { gateway } = await openLogWith([HALL]);

    gateway.announce(2);
    await tap('Show new entries');

    expect(await see('nodeSeen')).toBeOnTheScreen();
});

test('nothing is cleared until the question is answered', async () => {
    const { network } = await openLogWith([HALL]);

    await tap('Clear log');

    expect(await logOf(network)).toHaveLength(1);
});

test('clearing empties the log', async () => {
    await openLogWith([HALL]);

    await tap('Clear log');
    await tap('Delete all entries');

    expect(await see('The log is empty')).toBeOnTheScreen();
});

test('logging can be turned back on from the log', async () => {
    const { network } = await openLogWith([]);
    await act(() => network.saveRecord({ loggingOn: false }));

    await tap('Turn on');

    expect(network.store.getState().record.loggingOn).toBe(true);
});

test('an export that fails says so', async () => {
    const { phone } = await openLogWith([HALL]);
    jest.spyOn(phone.files, 'share').mockRejectedValue(new Error('No space left'));

    await tap('Export');

    expect(await see('The log was not exported')).toBeOnTheScreen();
});
