import { passTime, until, waitOut } from '../../support/time';
import { linkState, openNetworkWith } from '../../support/world';

const HALL = { address: 5, sensors: [{ quantity: 'temperature', value: 20 }] };

// Sends `work`'s request to a silent gateway, and answers it with `fields`.
async function answerByHand(gateway, command, work, fields) {
    gateway.faults.set(command, 'silent', { times: 1 });
    const outcome = Promise.allSettled([work()]);
    await until(() => gateway.requestsFor(command).length > 0);
    const frame = JSON.stringify({ id: gateway.requestsFor(command).at(-1).id, ...fields });
    gateway.sendFrame(frame);
    const [{ reason }] = await waitOut(outcome);
    return { frame, error: reason };
}

const readHall = (network) => () => network.readDevice(network.deviceAt(5).id);
const READING = {
    status: 'ok',
    data: { sensors: [{ index: 0, quantity: 'temperature', unit: '°C', value: 21.6 }] },
    raw: '0500...',
};

test.each([
    ['text that is not JSON', '<html>'],
    ['JSON that is not an object', 'null'],
    ['a reply to nothing', '{"id":"r999","status":"ok","data":{"nodes":[]}}'],
    ['an unknown event', '{"event":"lowBattery","addr":5}'],
    ['an event with a broken field', '{"event":"nodeSeen","addr":5,"rssi":"strong"}'],
    ['a binary frame', Buffer.from('{"event":"nodeSeen","addr":5,"rssi":-1}')],
    [
        'a frame over 1 MB',
        JSON.stringify({ event: 'nodeSeen', addr: 5, rssi: -1, padding: 'é'.repeat(600_000) }),
    ],
])('%s changes nothing', async (_, frame) => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const { devices } = network.store.getState();

    gateway.sendFrame(frame);
    await passTime(2000);

    expect(network.store.getState().devices).toBe(devices);
    expect(linkState(network)).toBe('connected');
});

test('a reply that comes twice is applied once', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const { frame } = await answerByHand(gateway, 'sensor.read', readHall(network), READING);

    gateway.sendFrame(frame.replace('21.6', '99'));
    await passTime(1000);

    expect(network.deviceAt(5).sensors[0].lastValue).toBe(21.6);
});

test('a reading of the wrong shape is not stored', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const data = { sensors: [{ ...READING.data.sensors[0], value: 'warm' }] };

    const { error } = await answerByHand(gateway, 'sensor.read', readHall(network), { status: 'ok', data });

    expect(error.kind).toBe('malformed');
    expect(network.deviceAt(5).sensors[0].lastValue).toBe(20);
});

test.each([
    ['no nodes', undefined],
    [
        'one address twice',
        [
            { addr: 1, hwId: '0000000A' },
            { addr: 1, hwId: '0000000B' },
        ],
    ],
    ['an address out of range', [{ addr: 240, hwId: '0000000A' }]],
])('a status with %s unbonds nobody', async (_, nodes) => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const data = { gatewayId: gateway.mesh.gatewayId, rfChannel: 52, txPower: 7, nodes };

    await answerByHand(gateway, 'status', network.refresh, { status: 'ok', data });

    expect(network.store.getState().devices).toMatchObject([{ address: 5 }]);
});

test("a refusal with an unknown code carries the gateway's message", async () => {
    const { gateway, network } = await openNetworkWith([HALL]);
    const data = { code: 'overheated', message: 'Too hot' };

    const { error } = await answerByHand(gateway, 'sensor.read', readHall(network), {
        status: 'error',
        data,
    });

    expect(error).toMatchObject({ kind: 'refused', code: null, gatewayText: 'Too hot' });
});

test('a refusal with no data is still a refusal', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);

    const { error } = await answerByHand(gateway, 'sensor.read', readHall(network), { status: 'error' });

    expect(error).toMatchObject({ kind: 'refused', code: null, gatewayText: null });
});

test('a refusal with a code and no message keeps its code', async () => {
    const { gateway, network } = await openNetworkWith([HALL]);

    const { error } = await answerByHand(gateway, 'sensor.read', readHall(network), {
        status: 'error',
        data: { code: 'busy' },
    });

    expect(error.code).toBe('busy');
});
