import * as fc from 'fast-check';
import { createConnection } from '../../services/gateway/connection';
import { GatewayError } from '../../services/gateway/errors';
import { gatewayOperations } from '../../services/gateway/operations';

const DEVICE = { address: 5, hwId: '0A1B2C3D' };
const KEY = '00112233445566778899AABBCCDDEEFF';
const OPERATIONS = {
    status: (gateway) => gateway.status(),
    discover: (gateway) => gateway.discover(),
    enumerate: (gateway) => gateway.enumerate(DEVICE),
    read: (gateway) => gateway.readSensors(DEVICE),
    setOutput: (gateway) => gateway.setOutput(DEVICE, 0, 1),
    bond: (gateway) => gateway.bondWithKey(DEVICE, KEY),
};

// Mostly right, so that the checks deep inside a reply are reached too.
const mostly = (right) =>
    fc.oneof({ weight: 8, arbitrary: right }, fc.jsonValue({ maxDepth: 2 }), fc.constant(KEY));
const looseRecord = (fields) =>
    mostly(
        fc.record(Object.fromEntries(Object.entries(fields).map(([name, right]) => [name, mostly(right)]))),
    );
const small = fc.integer({ min: -1, max: 4 });
const listOf = (fields) => fc.array(looseRecord(fields), { maxLength: 3 });
const hwId = fc.constantFrom('0A1B2C3D', '0a1b2c3d', '00000001');

const reply = looseRecord({
    id: fc.constant('r1'),
    status: fc.constantFrom('ok', 'ok', 'error'),
    raw: fc.constant('0500'),
    data: looseRecord({
        gatewayId: fc.constant('gateway'),
        rfChannel: small,
        txPower: small,
        nodes: listOf({ addr: small, hwId }),
        hwId,
        sensors: listOf({
            index: small,
            slot: small,
            quantity: fc.string(),
            unit: fc.string(),
            value: fc.double(),
        }),
        outputs: listOf({ index: small, kind: fc.constantFrom('switch', 'dimmer'), value: small }),
        reached: fc.array(small),
        index: small,
        value: small,
        code: fc.constantFrom('busy', 'constructor'),
        message: fc.string(),
    }),
});
const event = looseRecord({
    event: fc.constant('nodeSeen'),
    addr: small,
    rssi: fc.integer(),
    note: fc.string(),
});
const frame = fc.oneof(
    { weight: 8, arbitrary: reply.map((message) => JSON.stringify(message)) },
    event.map((message) => JSON.stringify(message)),
    fc.string({ unit: 'binary' }),
    fc.uint8Array().map((bytes) => bytes.buffer),
);

async function exchange(operation, data) {
    const socket = { readyState: 1, send() {}, close() {} };
    const logged = [];
    const connection = createConnection(socket, { onTraffic: (entry) => logged.push(entry) });
    const outcome = Promise.allSettled([OPERATIONS[operation](gatewayOperations(connection))]);
    socket.onmessage({ data });
    connection.close();
    const [{ value, reason }] = await outcome;
    return { value, error: reason, logged };
}

const forAnyFrame = (check) => fc.assert(fc.asyncProperty(frame, check), { seed: 1438, numRuns: 400 });

test.each(Object.keys(OPERATIONS))('whatever answers %s, it ends in data or a gateway error', (operation) =>
    forAnyFrame(async (data) => {
        const { value, error } = await exchange(operation, data);

        expect(value !== undefined || error instanceof GatewayError).toBe(true);
    }),
);

test('whatever arrives, the log gets entries that its table can hold', () =>
    forAnyFrame(async (data) => {
        const { logged } = await exchange('read', data);

        const text = expect.any(String);
        for (const entry of logged) {
            expect(entry).toMatchObject({
                command: text,
                json: text,
                payloadHex: text,
                length: expect.any(Number),
            });
        }
    }));

test('a status that is accepted never lists a device or an address twice', () =>
    forAnyFrame(async (data) => {
        const nodes = (await exchange('status', data)).value?.nodes ?? [];

        expect(new Set(nodes.flatMap((node) => [node.address, node.hwId.toUpperCase()])).size).toBe(
            2 * nodes.length,
        );
    }));

test('wherever a gateway echoes the key, it goes no further', () =>
    forAnyFrame(async (data) => {
        expect(JSON.stringify(await exchange('bond', data))).not.toContain(KEY);
    }));
