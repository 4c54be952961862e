import { clearNetwork } from '../../../features/settings/services/clearNetwork';
import { passTime, until, waitOut } from '../../support/time';
import {
    gatewayWith,
    linkState,
    openNetworkWith,
    readingsOf,
    restart,
    saveNetwork,
} from '../../support/world';

const namesIn = (network) => network.store.getState().devices.map((device) => device.name);

// Hall is bonded, and Loft no longer is.
async function hallAndLoft() {
    const world = await openNetworkWith([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Loft' },
    ]);
    world.gateway.removeNode(2);
    await waitOut(world.network.refresh());
    return { ...world, sensor: world.network.deviceAt(1).sensors[0] };
}

test('clearing empties the gateway and the phone', async () => {
    const { gateway, network } = await hallAndLoft();

    await waitOut(clearNetwork(network));

    expect(gateway.mesh.nodes()).toEqual([]);
    expect(namesIn(network)).toEqual([]);
});

test('the readings follow soon after', async () => {
    const { network, sensor } = await hallAndLoft();

    await waitOut(clearNetwork(network));
    await passTime(6000);

    expect(await readingsOf(network, sensor)).toEqual([]);
});

test("clearing one network spares another's readings", async () => {
    const { app, sensor } = await hallAndLoft();
    const other = await app.openNetwork(await saveNetwork(app, await gatewayWith([{ address: 1 }])));
    await until(() => linkState(other) === 'connected');

    await waitOut(clearNetwork(other));
    await passTime(6000);

    expect(await readingsOf(app, sensor)).toHaveLength(1);
});

test.each(['refuse', 'drop'])('a clear lost to the fault "%s" deletes nothing', async (fault) => {
    const { gateway, network } = await hallAndLoft();
    gateway.faults.set('network.clear', fault);

    await expect(waitOut(clearNetwork(network))).rejects.toThrow();

    expect(namesIn(network)).toEqual(['Hall', 'Loft']);
});

test('a clear whose reply is lost is finished without being sent again', async () => {
    const { gateway, network } = await hallAndLoft();
    gateway.faults.set('network.clear', 'dropAfter');

    await waitOut(clearNetwork(network));

    expect(namesIn(network)).toEqual([]);
    expect(gateway.requestsFor('network.clear')).toHaveLength(1);
});

test('nothing is deleted when the gateway agrees but still lists its devices', async () => {
    const { gateway, network } = await hallAndLoft();
    const hall = gateway.nodeAt(1);
    gateway.faults.set('network.clear', 'late', { delayMs: 1000 });

    const clearing = clearNetwork(network);
    await until(() => hall.address === null);
    hall.address = 1;

    expect(await waitOut(clearing)).toBe(false);
    expect(namesIn(network)).toEqual(['Hall', 'Loft']);
});

test('a clear that finishes after the app was killed still removes the devices that it unbonded', async () => {
    const world = await hallAndLoft();
    world.gateway.faults.set('network.clear', 'slow', { delayMs: 3000 });
    clearNetwork(world.network).catch(() => {});
    await until(() => world.gateway.requestsFor('network.clear').length === 1);

    const { network } = await restart(world);
    await passTime(9000);

    expect(namesIn(network)).not.toContain('Hall');
});
