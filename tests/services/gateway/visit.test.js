import { silentSocket } from '../../../dev/standIns/loopback';
import { openNodeSocket } from '../../../dev/standIns/socket';
import { visitGateway } from '../../../services/gateway/visit';
import { socketServer, webServer } from '../../support/strangers';
import { passTime, until, waitOut } from '../../support/time';
import { gatewayWith } from '../../support/world';

const ENDPOINT = { host: '127.0.0.1', port: 1438 };
const STATUS = { gatewayId: 'a', rfChannel: 52, txPower: 7, nodes: [] };

const visit = (endpoint) => waitOut(visitGateway(openNodeSocket, endpoint));
const okReply = ({ id }, data) => JSON.stringify({ id, status: 'ok', data });

test('a visit hangs up once it has the status', async () => {
    const gateway = await gatewayWith([]);

    await visit(gateway);
    await passTime(500);

    expect(gateway.clientCount()).toBe(0);
});

test('a host that never answers is unreachable after 5 s', async () => {
    const onFailure = jest.fn();
    visitGateway(silentSocket, ENDPOINT).catch(onFailure);

    await passTime(5000);

    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable', symptom: null }));
});

test('a socket that opens late and stays silent gets no more than the same 5 s', async () => {
    const socket = { readyState: 1, send() {}, close() {} };
    const onFailure = jest.fn();
    visitGateway(() => socket, ENDPOINT).catch(onFailure);
    await passTime(3000);

    socket.onopen();
    await passTime(2000);

    expect(onFailure).toHaveBeenCalledWith(
        expect.objectContaining({ kind: 'unreachable', symptom: 'silent' }),
    );
});

test('a web server is not a compatible gateway', async () => {
    await expect(visit(await webServer())).rejects.toMatchObject({
        kind: 'incompatible',
        symptom: 'webServer',
    });
});

test('a server that hangs up on the first request is not a compatible gateway', async () => {
    const server = await socketServer((socket) => socket.close());

    await expect(visit(server)).rejects.toMatchObject({ kind: 'incompatible', symptom: 'hungUp' });
});

test.each([
    ['another protocol', () => '{"type":"auth_required"}'],
    ['broken JSON', () => '{"id":"r1","sta'],
    ['bytes', () => Buffer.from([1, 2, 3])],
    ['an echo', (request) => JSON.stringify(request)],
    ['a refusal', ({ id }) => JSON.stringify({ id, status: 'error', data: {} })],
    ['a status without nodes', (request) => okReply(request, { ...STATUS, nodes: undefined })],
])('a server that replies with %s is not a compatible gateway', async (_, replyTo) => {
    const server = await socketServer((socket, request) => socket.send(replyTo(request)));

    await expect(visit(server)).rejects.toMatchObject({ kind: 'incompatible', symptom: 'foreignReply' });
});

test('an unknown event ahead of the status is ignored', async () => {
    const server = await socketServer((socket, request) => {
        socket.send('{"event":"welcome"}');
        socket.send(okReply(request, STATUS));
    });

    await expect(visit(server)).resolves.toMatchObject(STATUS);
});

test('a cancelled visit hangs up at once', async () => {
    const gateway = await gatewayWith([]);
    gateway.faults.set('status', 'silent');
    const cancel = new AbortController();
    visitGateway(openNodeSocket, gateway, cancel.signal).catch(() => {});
    await until(() => gateway.requests.length === 1);

    cancel.abort();
    await passTime(500);

    expect(gateway.clientCount()).toBe(0);
});
