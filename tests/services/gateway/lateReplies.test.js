// A gateway that serves one phone at a time sends a late reply down whichever socket is open by then.
import { openQueueWith, SPARE } from '../../support/bonding';
import { passTime, until, waitOut } from '../../support/time';
import { logOf, openNetworkWith, readingsOf } from '../../support/world';

const thermometer = (value) => ({ index: 0, quantity: 'temperature', unit: '°C', value });

test("a reading that was asked for before a reconnect is not taken for another device's", async () => {
    const { gateway, network } = await openNetworkWith([
        { address: 1, sensors: [thermometer(60)] },
        { address: 2, sensors: [thermometer(20)] },
    ]);
    gateway.faults.set('sensor.read', 'silent');
    for (const device of network.bondedDevices()) {
        await waitOut(network.reconnect());
        network.readDevice(device.id).catch(() => {});
        await until(() => gateway.requests.at(-1).addr === device.address);
    }

    const [{ id }] = gateway.requestsFor('sensor.read');
    gateway.sendFrame(JSON.stringify({ id, status: 'ok', data: { sensors: [thermometer(60)] } }));
    await passTime(1000);

    expect(await readingsOf(network, network.deviceAt(2).sensors[0])).toEqual([20]);
});

test('a key that was sent before a reconnect is not logged when it is echoed', async () => {
    const { gateway, network, bond } = await openQueueWith();
    gateway.faults.set('bond.smart', 'dropAfter');
    await bond(SPARE);

    const [{ id }] = gateway.requestsFor('bond.smart');
    const key = Buffer.from(SPARE.key, 'hex').toString('base64');
    gateway.sendFrame(JSON.stringify({ id, status: 'ok', data: { hwId: SPARE.hwId, key } }));
    await passTime(1000);

    expect(JSON.stringify(await logOf(network))).not.toContain(key);
});
