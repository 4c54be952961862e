import { discoveryOf, runDiscovery } from '../../../features/settings/services/discovery';
import { waitOut } from '../../support/time';
import { openNetworkWith } from '../../support/world';

test('the link stays connected through a long discovery', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }]);
    gateway.faults.set('network.discover', 'slow', { delayMs: 90_000 });
    const { link } = network.store.getState();

    await waitOut(runDiscovery(network));

    expect(discoveryOf(network).getState().result).toEqual({ total: 1, unreached: [] });
    expect(network.store.getState().link).toBe(link);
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
