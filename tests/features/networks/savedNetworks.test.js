import { editNetwork, removeNetwork } from '../../../features/networks/services/savedNetworks';
import { listDevices } from '../../../services/database/devices';
import { connectTo, moveGateway, nodesAt, savedNetworks } from '../../support/joining';
import { passTime, until } from '../../support/time';
import { gatewayWith, linkState, logOf, openNetworkWith, restart } from '../../support/world';

test('a network that is not open can be edited', async () => {
    const { app, network } = await openNetworkWith([]);
    await app.closeNetwork();
    const details = { name: "Bob's; DROP TABLE networks", host: 'localhost', port: 1500 };

    await editNetwork(app, network.id, details);

    expect(await savedNetworks(app)).toMatchObject([details]);
});

test('renaming the open network leaves its link alone', async () => {
    const { app, gateway, network } = await openNetworkWith([]);

    await editNetwork(app, network.id, { name: 'Annexe', host: gateway.host, port: gateway.port });

    expect(network.store.getState()).toMatchObject({
        record: { name: 'Annexe' },
        link: { state: 'connected' },
    });
});

test('the open network connects to an edited host at once', async () => {
    const { app, gateway, network } = await openNetworkWith([]);
    const moved = await moveGateway(gateway, '127.0.0.2');
    await passTime(16_000);

    await editNetwork(app, network.id, { name: 'Annexe', host: moved.host, port: moved.port });
    await passTime(1000);

    expect(linkState(network)).toBe('connected');
});

test('deleting the open network closes its link', async () => {
    const { app, gateway, network } = await openNetworkWith(nodesAt(1));

    await removeNetwork(app, network.id);
    await passTime(5000);

    expect(gateway.clientCount()).toBe(0);
});

test('deleting a network deletes its devices', async () => {
    const { app, network } = await openNetworkWith(nodesAt(1));

    await removeNetwork(app, network.id);

    expect(await app.database.read((sql) => listDevices(sql, network.id))).toEqual([]);
});

test('a deleted network is not reopened at launch', async () => {
    const world = await openNetworkWith([]);
    await removeNetwork(world.app, world.network.id);

    expect((await restart(world)).network).toBeNull();
});

test('only the network that was opened last has a link', async () => {
    const { app, gateway: first } = await openNetworkWith(nodesAt(1));

    const { gateway: second } = await connectTo(await gatewayWith(nodesAt(1)), { app });
    await passTime(5000);

    expect([first.clientCount(), second.clientCount()]).toEqual([0, 1]);
});

test('a reply that the last network was waiting for does not reach the next one', async () => {
    const reading = (value) => [{ address: 1, sensors: [{ quantity: 'temperature', value }] }];
    const last = await openNetworkWith(reading(60));
    last.gateway.faults.set('sensor.read', 'late', { delayMs: 2000 });
    last.network.readDevice(last.network.deviceAt(1).id).catch(() => {});
    await until(() => last.gateway.requestsFor('sensor.read').length === 1);

    const { network } = await connectTo(await gatewayWith(reading(21)), { app: last.app });
    await passTime(4000);

    expect(network.deviceAt(1).sensors).toMatchObject([{ lastValue: 21 }]);
    expect((await logOf(network)).map((entry) => entry.command)).not.toContain('sensor.read');
});
