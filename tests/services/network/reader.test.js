import { markForEnumeration } from '../../../services/database/devices';
import { passTime, waitOut } from '../../support/time';
import { holdUpStorage, openNetworkWith, readingsOf } from '../../support/world';

const thermometer = (value) => ({ quantity: 'temperature', value });
const read = (network, address, options) =>
    waitOut(network.readDevice(network.deviceAt(address).id, options));

test("a reply from another device is never stored as this one's", async () => {
    const { gateway, network } = await openNetworkWith([
        { address: 1, sensors: [thermometer(10)] },
        { address: 2, sensors: [thermometer(20)] },
    ]);
    const [sensor] = network.deviceAt(1).sensors;
    gateway.moveNode(1, 3);
    gateway.moveNode(2, 1);

    await read(network, 1);

    expect(await readingsOf(network, sensor)).toEqual([10, 10]);
});

test('twin sensors that another phone swapped keep their own readings', async () => {
    const { gateway, network } = await openNetworkWith([
        { address: 1, sensors: [thermometer(60), thermometer(35)] },
    ]);
    gateway.nodeAt(1).sensors.forEach((sensor) => (sensor.index = 1 - sensor.index));

    await read(network, 1);

    const [first, second] = network.deviceAt(1).sensors;
    expect(await readingsOf(network, first)).toEqual([35, 35]);
    expect(await readingsOf(network, second)).toEqual([60, 60]);
});

test('a slot that now measures something else starts a new history', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1, sensors: [thermometer(20)] }]);
    Object.assign(gateway.nodeAt(1).sensors[0], { quantity: 'co2', unit: 'ppm', value: 600 });

    await read(network, 1);

    expect(await readingsOf(network, network.deviceAt(1).sensors[0])).toEqual([600]);
});

test('a sensor that was missing for a while has its readings back', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1, sensors: [thermometer(20)] }]);
    const missing = gateway.nodeAt(1).sensors.pop();
    await read(network, 1, { enumerate: true });

    gateway.nodeAt(1).sensors.push(missing);
    await read(network, 1);

    expect(await readingsOf(network, network.deviceAt(1).sensors[0])).toEqual([20, 20]);
});

test('a reply with neither hwId nor slot is matched by address and index', async () => {
    const nodes = [{ address: 1, sensors: [thermometer(20)] }];
    const { gateway, network } = await openNetworkWith(nodes, { minimalReadings: true });
    gateway.nodeAt(1).sensors[0].value = 21.6;

    await read(network, 1);

    expect(network.deviceAt(1).sensors[0].lastValue).toBe(21.6);
    expect(gateway.requestsFor('sensor.enumerate')).toEqual([]);
});

test('a sensor that failed to measure has no value', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1, sensors: [thermometer(20)] }]);
    gateway.nodeAt(1).sensors[0].value = null;

    await read(network, 1);

    expect(network.deviceAt(1).sensors[0].lastValue).toBeNull();
});

test('a device whose sensor failed to measure stays online', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1, sensors: [thermometer(20)] }]);
    gateway.nodeAt(1).sensors[0].value = null;

    await read(network, 1);

    expect(network.deviceAt(1).online).toBe(true);
});

test('reading one sensor asks for its index', async () => {
    const { gateway, network } = await openNetworkWith([
        { address: 1, sensors: [thermometer(1), { ...thermometer(2), index: 7 }] },
    ]);

    await read(network, 1, { sensorId: network.deviceAt(1).sensors[1].id });

    expect(gateway.requestsFor('sensor.read')).toMatchObject([{ addr: 1, args: { index: 7 } }]);
});

test('a refusal does not count as seeing the device', async () => {
    const { gateway, network } = await openNetworkWith([{ address: 1 }]);
    const { lastSeenAt } = network.deviceAt(1);
    gateway.nodeAt(1).dead = true;

    await expect(read(network, 1)).rejects.toMatchObject({ code: 'node_unreachable' });

    expect(network.deviceAt(1).lastSeenAt).toBe(lastSeenAt);
});

test('reading waits for slow storage, so that replies do not pile up unsaved', async () => {
    const { gateway, network } = await openNetworkWith([1, 2, 3, 4, 5].map((address) => ({ address })));
    holdUpStorage(network, 3000);

    const round = network.readAll();
    await passTime(1000);
    const askedMeanwhile = gateway.requestsFor('sensor.read').length;
    await waitOut(round);

    expect(askedMeanwhile).toBe(2);
});

test('a reply without slots is not stored while the order of the sensors is in doubt', async () => {
    const nodes = [{ address: 1, sensors: [thermometer(60), thermometer(35)] }];
    const { gateway, network } = await openNetworkWith(nodes, { minimalReadings: true });
    const { id, sensors } = network.deviceAt(1);
    gateway.nodeAt(1).sensors.forEach((sensor) => (sensor.index = 1 - sensor.index));

    await Promise.all([read(network, 1), network.saveDevices((sql) => markForEnumeration(sql, [id]))]);

    expect(await readingsOf(network, sensors[0])).toEqual([60, 60]);
});
