import { passTime, until } from '../../support/time';
import { holdUpStorage, linkState, openNetworkWith } from '../../support/world';

async function withGatewayStopped() {
    const world = await openNetworkWith([{ address: 1 }]);
    await world.gateway.stop();
    await until(() => linkState(world.network) === 'offline');
    return world;
}

test('retries come after 2, 4 and 8 s, and then every 30 s', async () => {
    const { gateway, network } = await openNetworkWith([]);
    const delays = [];
    network.store.subscribe(
        ({ link }, before) => link !== before.link && link.retryAt && delays.push(link.retryAt - Date.now()),
    );

    await gateway.stop();
    await until(() => delays.length === 5);

    expect(delays).toEqual([2000, 4000, 8000, 30_000, 30_000]);
});

test.each([
    ['Retry', ({ network }) => network.reconnect()],
    ['a return to the foreground', ({ phone }) => phone.appState.change('active')],
    ['Wi-Fi coming back', ({ phone }) => phone.wifi.comeBack()],
])('%s reconnects at once', async (_, prompt) => {
    const world = await withGatewayStopped();
    await passTime(16_000);
    await world.gateway.start();

    prompt(world);
    await passTime(1000);

    expect(linkState(world.network)).toBe('connected');
});

test('nothing is queued while the gateway is offline', async () => {
    const { network } = await withGatewayStopped();

    await expect(network.readDevice(network.deviceAt(1).id)).rejects.toMatchObject({ kind: 'offline' });
});

test('heartbeats keep the link up while the radio is busy', async () => {
    const { gateway, network } = await openNetworkWith([]);
    gateway.faults.set('network.discover', 'slow', { delayMs: 60_000 });
    network.onRadio((operations) => operations.discover()).catch(() => {});

    await passTime(30_000);

    expect(gateway.requestsFor('status').length).toBeGreaterThanOrEqual(6);
    expect(linkState(network)).toBe('connected');
});

describe('a different gateway at the saved host', () => {
    async function withNeighboursGateway() {
        const world = await withGatewayStopped();
        world.gateway.mesh.gatewayId = 'next door';
        world.gateway.addUnit({ address: 2 });
        world.network.setHomeInFront(true);
        await world.gateway.start();
        await passTime(70_000);
        return world;
    }

    test('is sent nothing but status', async () => {
        const { gateway } = await withNeighboursGateway();

        expect(new Set(gateway.requests.map((request) => request.cmd))).toEqual(new Set(['status']));
    });

    test('has none of its devices imported', async () => {
        const { network } = await withNeighboursGateway();

        expect(network.store.getState().devices).toMatchObject([{ address: 1 }]);
    });

    test('is given as the reason that the link is down', async () => {
        const { network } = await withNeighboursGateway();

        expect(network.store.getState().link.error.kind).toBe('differentGateway');
    });
});

test('closing a network closes its socket', async () => {
    const { gateway, app } = await openNetworkWith([]);

    await app.closeNetwork();
    await passTime(35_000);

    expect(gateway.clientCount()).toBe(0);
});

test('a network that has been closed cannot be reconnected', async () => {
    const { gateway, app, network } = await openNetworkWith([]);
    await app.closeNetwork();

    network.reconnect();
    await passTime(1000);

    expect(gateway.clientCount()).toBe(0);
});

test('heartbeats start even if the first list is slow to save', async () => {
    const { gateway, network } = await openNetworkWith([]);
    holdUpStorage(network, 5000);
    network.reconnect();
    await until(() => linkState(network) === 'connected');

    gateway.faults.set('*', 'silent');
    await passTime(10_000);

    expect(linkState(network)).toBe('offline');
});
