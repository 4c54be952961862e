import { silentSocket } from '../../../dev/standIns/loopback';
import {
    commandsSentTo,
    connectTo,
    moveGateway,
    nodesAt,
    savedNetworks,
    startFlow,
} from '../../support/joining';
import { passTime, until, waitOut } from '../../support/time';
import { gatewayWith, linkState, newPhone, openNetworkWith, startAppOn } from '../../support/world';

const detailsOf = ({ host, port }) => ({ host, port, name: '' });

test('joining sends nothing that changes the gateway', async () => {
    const { gateway } = await connectTo(await gatewayWith(nodesAt(1, 2)));

    await passTime(5000);

    expect(new Set(commandsSentTo(gateway))).toEqual(new Set(['status', 'sensor.enumerate']));
});

test('joining takes the RF channel and TX power from the gateway', async () => {
    const { app } = await connectTo(await gatewayWith(nodesAt(1), { rfChannel: 11, txPower: 3 }));

    expect(await savedNetworks(app)).toMatchObject([{ rfChannel: 11, txPower: 3 }]);
});

test('the first status is enough to list every device', async () => {
    const gateway = await gatewayWith(nodesAt(9, 1, 5));
    gateway.faults.set('*', 'silent', { after: 1 });

    const { network } = await connectTo(gateway);

    expect(network.bondedDevices()).toMatchObject(nodesAt(1, 5, 9));
});

test.each([
    ['  Maple   Street ', 'Maple Street'],
    ['  ', '127.0.0.1'],
])('a network joined as %j is called %s', async (name, expected) => {
    const { app } = await connectTo(await gatewayWith(nodesAt(1)), { name });

    expect(await savedNetworks(app)).toMatchObject([{ name: expected }]);
});

test('an empty gateway can be joined without clearing it', async () => {
    const { flow, gateway } = await connectTo(await gatewayWith([]));

    await waitOut(flow.join('Workbench'));

    expect(flow.store.getState().step).toBe('opened');
    expect(commandsSentTo(gateway)).not.toContain('network.clear');
});

test('a second tap on Connect starts nothing more', async () => {
    const gateway = await gatewayWith([]);
    const { flow } = await startFlow();

    await waitOut(Promise.all([flow.connect(detailsOf(gateway)), flow.connect(detailsOf(gateway))]));

    expect(commandsSentTo(gateway)).toEqual(['status']);
});

test('a failure leaves no record behind', async () => {
    const gateway = await gatewayWith(nodesAt(1));
    gateway.faults.set('status', 'drop');

    const { app } = await connectTo(gateway);

    expect(await savedNetworks(app)).toEqual([]);
});

test.each([
    ['cancelling', ({ flow }) => flow.backToForm()],
    ['leaving the screen', ({ leave }) => leave()],
])('%s before the status comes leaves no record behind', async (_, giveUp) => {
    const gateway = await gatewayWith(nodesAt(1));
    gateway.faults.set('status', 'late', { delayMs: 2000 });
    const world = await startFlow();
    world.flow.connect(detailsOf(gateway));
    await until(() => gateway.requests.length === 1);

    giveUp(world);
    await passTime(6000);

    expect(await savedNetworks(world.app)).toEqual([]);
    expect(world.flow.store.getState()).toMatchObject({ step: 'form', error: null });
});

test('a cancel that comes too late to stop the save does not hide the saved network', async () => {
    const gateway = await gatewayWith([]);
    const { flow } = await connectTo(gateway);
    const joining = flow.join('Workbench');

    flow.backToForm();
    await waitOut(joining);

    expect(flow.store.getState().step).toBe('opened');
});

test('a connection that stalls under the permission prompt is made again once that is answered', async () => {
    const gateway = await gatewayWith(nodesAt(1));
    const phone = newPhone();
    jest.spyOn(phone, 'openSocket').mockImplementationOnce(silentSocket);
    const { app, flow } = await startFlow({ app: await startAppOn(phone) });
    flow.connect(detailsOf(gateway));
    phone.appState.change('inactive');
    await passTime(1000);

    phone.appState.change('active');
    await passTime(6000);

    expect(flow.store.getState().step).toBe('opened');
    expect(await savedNetworks(app)).toHaveLength(1);
});

test('a known gateway opens its own network, under its own name', async () => {
    const { app, gateway, network } = await openNetworkWith([]);
    await app.closeNetwork();

    const again = await connectTo(gateway, { app, name: 'Somewhere else' });

    expect(again.network.id).toBe(network.id);
    expect(await savedNetworks(app)).toMatchObject([{ name: 'Riverside Office' }]);
});

test('a known gateway at a new host takes its network there', async () => {
    const { app, gateway, network } = await openNetworkWith(nodesAt(1));

    await connectTo(await moveGateway(gateway, '127.0.0.2'), { app });
    await passTime(1000);

    expect(await savedNetworks(app)).toMatchObject([{ id: network.id, host: '127.0.0.2' }]);
    expect(linkState(network)).toBe('connected');
});

test('a network that goes by its host is not left with the old one as its name', async () => {
    const { app, gateway } = await connectTo(await gatewayWith(nodesAt(1)));

    await connectTo(await moveGateway(gateway, '127.0.0.2'), { app });

    expect(await savedNetworks(app)).toMatchObject([{ name: '127.0.0.2' }]);
});

test('another gateway at a saved host becomes a network of its own', async () => {
    const { app, gateway } = await openNetworkWith(nodesAt(1));
    await gateway.stop();

    await connectTo(await gatewayWith(nodesAt(7, 8), { port: gateway.port }), { app, name: 'Next door' });

    const deviceCounts = (await savedNetworks(app)).map(({ name, deviceCount }) => [name, deviceCount]);
    expect(Object.fromEntries(deviceCounts)).toEqual({ 'Riverside Office': 1, 'Next door': 2 });
});
