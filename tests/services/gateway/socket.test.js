import { connectSocket } from '../../../services/gateway/socket';
import { waitOut } from '../../support/time';

const ENDPOINT = { host: '127.0.0.1', port: 1438 };

test.each([
    { host: 'my gateway', port: 1438 },
    { host: '127.0.0.1', port: 70_000 },
    { host: 'gateway/admin?', port: 1438 },
])('$host:$port never reaches the socket', async (endpoint) => {
    const openSocket = jest.fn();

    await expect(connectSocket(openSocket, endpoint)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(openSocket).not.toHaveBeenCalled();
});

test('a socket that opens after it was given up on is closed again', async () => {
    const socket = { close: jest.fn() };
    await waitOut(connectSocket(() => socket, ENDPOINT)).catch(() => {});
    socket.close.mockClear();

    socket.onopen();

    expect(socket.close).toHaveBeenCalledTimes(1);
});

test.each([
    ["Expected HTTP 101 response but was '404 Not Found'", 'incompatible'],
    ['Received bad response code from server: 404.', 'incompatible'],
    ['Invalid Sec-WebSocket-Accept response.', 'incompatible'],
    ['Unexpected status line: SSH-2.0-dropbear', 'incompatible'],
    ['Failed to connect to /127.0.0.1:1438', 'unreachable'],
    [null, 'unreachable'],
])('the close reason "%s" means %s', async (reason, kind) => {
    const socket = { close() {} };
    const connecting = connectSocket(() => socket, ENDPOINT);

    socket.onclose({ code: 1006, reason });

    await expect(connecting).rejects.toMatchObject({ kind });
});
