import { passTime } from '../../support/time';
import { openNetworkWith } from '../../support/world';

test('a device goes offline after three intervals, although the gateway still lists it', async () => {
    const { network } = await openNetworkWith([{ address: 1 }]);
    await network.saveRecord({ intervalSec: 10 });

    await passTime(27_000);
    expect(network.deviceAt(1).online).toBe(true);

    await passTime(4000);
    expect(network.deviceAt(1).online).toBe(false);
});

test("the user's own online timeout replaces the three intervals", async () => {
    const { network } = await openNetworkWith([{ address: 1 }]);
    await network.saveRecord({ intervalSec: 10, onlineTimeoutSec: 120 });

    await passTime(60_000);

    expect(network.deviceAt(1).online).toBe(true);
});

test('a nodeSeen event brings a device online with its signal strength', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 5, dead: true }]);

    gateway.sendFrame('{"event":"nodeSeen","addr":5,"rssi":-71}');
    await passTime(1000);

    expect(network.deviceAt(5)).toMatchObject({ online: true, rssi: -71 });
});

test('fifty events in a second are saved in a few batches', async () => {
    const addresses = Array.from({ length: 50 }, (_, position) => position + 1);
    const { gateway, network } = await openNetworkWith(addresses.map((address) => ({ address })));
    const onChange = jest.fn();
    network.store.subscribe(onChange);

    addresses.toReversed().forEach((address) => gateway.announce(address, -60));
    await passTime(1000);

    expect(network.bondedDevices()).toMatchObject(addresses.map((address) => ({ address, rssi: -60 })));
    expect(onChange.mock.calls.length).toBeLessThanOrEqual(2);
});
