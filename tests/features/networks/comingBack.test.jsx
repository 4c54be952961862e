import { act, screen } from '@testing-library/react-native';
import { moveGateway, nodesAt, savedNetworks } from '../../support/joining';
import { launch, launchHomeWith, see, tap, type } from '../../support/screens';

const HALL = { address: 1, name: 'Hall', sensors: [{ quantity: 'temperature', value: 21.6 }] };

async function withAnotherGatewayAtTheHost() {
    const { gateway } = await launchHomeWith(nodesAt(1));
    gateway.mesh.gatewayId = 'next door';
}

test('launch reopens the last network on its stored data with the gateway off', async () => {
    const { gateway, phone, quit } = await launchHomeWith([HALL]);
    await quit();
    await gateway.stop();

    await launch(phone);

    expect(await see('Hall')).toBeVisible();
    expect(screen.getByText('21.6 °C')).toBeVisible();
});

test('a different gateway at the saved host is named as such', async () => {
    await withAnotherGatewayAtTheHost();

    expect(await see('A different gateway answered')).toBeVisible();
});

test('an offline network finds its gateway at a new host', async () => {
    const { app, gateway } = await launchHomeWith([HALL]);
    await act(() => moveGateway(gateway, '127.0.0.2'));

    await tap('Find gateway');
    await tap('Reconnect');
    await see('Connected');

    expect(await savedNetworks(app)).toMatchObject([{ name: 'Riverside Office', host: '127.0.0.2' }]);
});

test('an offline network does not take another gateway for its own', async () => {
    await withAnotherGatewayAtTheHost();

    await tap('Find gateway');

    expect(await see(/^1 other gateway answered .* but not this network's/)).toBeVisible();
});

test('a gateway that the search cannot find can be given its host by hand', async () => {
    const { gateway } = await launchHomeWith([HALL]);
    await act(() => moveGateway(gateway, '127.0.1.9'));
    await tap('Find gateway');
    await see('No gateways found');

    await tap('Edit host and port');
    await type('Gateway host', '127.0.1.9');
    await tap('Save');

    expect(await see('Connected again')).toBeVisible();
});
