import { screen } from '@testing-library/react-native';
import { eventually, launchHomeWith, see, tap, type, wait } from '../../support/screens';

const INTERVAL = 'Auto-read interval (seconds)';
const TIMEOUT = 'Online timeout (seconds)';

async function openSettings() {
    const world = await launchHomeWith([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Loft', dead: true },
    ]);
    await tap('Network Settings');
    return { ...world, record: () => world.network.store.getState().record };
}

async function save(label, text) {
    await type(label, text);
    await tap('Save');
}

test('a new network shows the defaults', async () => {
    await openSettings();

    expect(screen.getByLabelText(INTERVAL)).toHaveDisplayValue('60');
    expect(screen.getByPlaceholderText('3 × the interval')).toHaveDisplayValue('');
    expect(screen.getByRole('switch', { name: 'Logging' })).toBeChecked();
    expect(screen.getByLabelText('Log retention (days)')).toHaveDisplayValue('7');
});

test('an online timeout shorter than the interval is refused, with the reason', async () => {
    const { record } = await openSettings();

    await type(INTERVAL, '600');
    await save(TIMEOUT, '180');

    expect(await see(/longer than the 600 s interval/)).toBeOnTheScreen();
    expect(record()).toMatchObject({ intervalSec: 60, onlineTimeoutSec: null });
});

test('shortening the interval takes back the complaint about the timeout', async () => {
    await openSettings();
    await type(INTERVAL, '600');
    await save(TIMEOUT, '180');
    await see(/longer than the 600 s interval/);

    await type(INTERVAL, '30');

    expect(screen.queryByText(/longer than the/)).toBeNull();
});

test('logging can be switched off', async () => {
    const { record } = await openSettings();

    await tap('Logging', { role: 'switch' });
    await tap('Save');

    await see('Settings saved');
    expect(record().loggingOn).toBe(false);
});

test('a channel change first names the offline devices that it would strand', async () => {
    const { gateway } = await openSettings();

    await save('RF channel', '11');

    await see('1 offline device may be left behind');
    expect(screen.getByText('Loft')).toBeOnTheScreen();
    expect(gateway.requestsFor('network.set')).toEqual([]);
});

test('a channel change reports the devices that missed it', async () => {
    await openSettings();

    await save('RF channel', '11');
    await tap('Change channel');

    expect(await see('No answer from Loft.')).toBeOnTheScreen();
});

test('a refused radio change keeps what was typed, beside the reason', async () => {
    const { gateway } = await openSettings();
    gateway.faults.set('network.set', 'refuse', { code: 'busy' });

    await save('TX power', '3');

    await see('The gateway is busy');
    expect(screen.getByLabelText('TX power')).toHaveDisplayValue('3');
});

test('a radio change whose outcome is unknown says that it is checking', async () => {
    const { gateway } = await openSettings();
    gateway.faults.set('network.set', 'dropAfter');

    await save('TX power', '3');

    expect(await see('Checking…')).toBeOnTheScreen();
});

test("another phone's channel comes in without disturbing what is being typed", async () => {
    const { gateway, record } = await openSettings();
    await type(INTERVAL, '30');

    gateway.mesh.rfChannel = 11;
    await eventually(() => expect(screen.getByLabelText('RF channel')).toHaveDisplayValue('11'));
    await tap('Save');

    await see('Settings saved');
    expect(record()).toMatchObject({ intervalSec: 30, rfChannel: 11 });
});

test('whatever needs the gateway is off while it is offline', async () => {
    const { gateway } = await openSettings();

    gateway.stop();
    await wait(500);

    for (const label of ['RF channel', 'TX power', 'Run discovery', 'Clear network']) {
        expect(screen.getByLabelText(label)).toBeDisabled();
    }
});

test('a channel that was typed before the gateway went offline can be taken back', async () => {
    const { gateway } = await openSettings();
    await type('RF channel', '11');

    gateway.stop();
    await wait(500);

    expect(screen.getByLabelText('RF channel')).toBeEnabled();
});

test('a discovery still shows as running after a visit to Home', async () => {
    const { gateway } = await openSettings();
    gateway.faults.set('network.discover', 'slow');

    await tap('Run discovery');
    await tap('Back');
    await tap('Network Settings');

    expect(await see('Discovery is running…')).toBeOnTheScreen();
});

test('a discovery says how many devices it reached', async () => {
    await openSettings();

    await tap('Run discovery');

    expect(await see('Reached 1 of 2 devices')).toBeOnTheScreen();
});

test("a discovery's result follows a device that is renumbered afterwards", async () => {
    const { gateway } = await openSettings();
    await tap('Run discovery');
    await tap('Details');

    gateway.moveNode(2, 99);

    expect(await eventually(() => screen.getByLabelText('Address 99'))).toBeOnTheScreen();
});

test('agreeing only once does not clear the network', async () => {
    const { gateway } = await openSettings();

    await tap('Clear network');
    await tap('Continue');
    await tap('Cancel');
    await wait(500);

    expect(gateway.requestsFor('network.clear')).toEqual([]);
});

test('agreeing twice clears the network', async () => {
    const { gateway } = await openSettings();

    await tap('Clear network');
    await tap('Continue');
    await tap('Unbond and delete everything');

    await see('Network cleared');
    expect(gateway.mesh.nodes()).toEqual([]);
});
