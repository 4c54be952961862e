import { discoveryOf, runDiscovery } from '../../../features/settings/services/discovery';
import { waitOut } from '../../support/time';
import { openNetworkWith } from '../../support/world';

test('the link stays connected through a long discovery', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }]);
    gateway.faults.set('network.discover', 'slow', { delayMs: 90_000 });
    const { link } = network.store.getState();

    await waitOut(runDiscovery(network));

    expect(discoveryOf(network).getState().result.reachedIds).toHaveLength(1);
    expect(network.store.getState().link).toBe(link);
});

test('after a discovery that outlasts the online timeout, only the unreached are offline', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }, { address: 2 }]);
    gateway.nodeAt(2).dead = true;
    gateway.faults.set('network.discover', 'slow', { delayMs: 40_000 });
    await network.saveRecord({ intervalSec: 10 });

    await waitOut(runDiscovery(network));

    expect(network.bondedDevices()).toMatchObject([{ online: true }, { online: false }]);
});

test('a discovery names the right device when another phone has just moved it', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }, { address: 2, dead: true }]);
    const dead = network.deviceAt(2);
    gateway.moveNode(1, 9);

    await waitOut(runDiscovery(network));

    expect(discoveryOf(network).getState().result.unreachedIds).toEqual([dead.id]);
});

test('a discovery that is running is not started again', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }]);

    await waitOut(Promise.all([runDiscovery(network), runDiscovery(network)]));

    expect(gateway.requestsFor('network.discover')).toHaveLength(1);
});

test('a discovery that loses its link ends with the reason', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }]);
    gateway.faults.set('network.discover', 'drop');

    await waitOut(runDiscovery(network));

    expect(discoveryOf(network).getState()).toMatchObject({ isRunning: false, error: { kind: 'dropped' } });
});
