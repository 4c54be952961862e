import { screen } from '@testing-library/react-native';
import { eventually, launchHomeWith, see, tap, type, wait } from '../support/screens';
import { readingsOf } from '../support/world';

const HALL = {
    address: 1,
    name: 'Hall',
    sensors: [
        { quantity: 'temperature', value: 20 },
        { quantity: 'humidity', value: 40 },
    ],
};

async function homeReadingEvery10Seconds() {
    const world = await launchHomeWith([HALL]);
    await tap('Network Settings');
    await type('Auto-read interval (seconds)', '10');
    await tap('Save');
    await see('Settings saved');
    await tap('Back');
    return world;
}

test('25 s of auto-read every 10 s gives each sensor at least two new readings', async () => {
    const { gateway, network } = await homeReadingEvery10Seconds();
    gateway.nodeAt(1).sensors.forEach((sensor) => (sensor.value = 25));

    await wait(25_000);

    for (const sensor of network.deviceAt(1).sensors) {
        expect((await readingsOf(network, sensor)).slice(-2)).toEqual([25, 25]);
    }
});

test('the chart shows what auto-read has read', async () => {
    const { gateway } = await homeReadingEvery10Seconds();
    gateway.nodeAt(1).sensors[0].value = 25;

    await wait(25_000);
    await tap(/Hall/);

    const chart = await eventually(() => screen.getByLabelText(/^Temperature in the last 24 h/));
    expect(chart).toHaveAccessibleName(/lowest 20.0 °C, highest 25.0 °C, latest 25.0 °C/);
});
