// Things that are not gateways, but may be found at a gateway's host and port.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { listen } from '../../dev/gateway/server';
import { onTestEnd } from './cleanUp';

const sendPage = (request, response) => response.end('<h1>Printer</h1>');

export async function webServer({ host = '127.0.0.1', port = 0, onRequest = sendPage } = {}) {
    const server = createServer(onRequest).listen(port, host);
    await once(server, 'listening');
    onTestEnd(() => server.close().closeAllConnections());
    return { host, port: server.address().port };
}

// A WebSocket server that calls `respond(socket, request)` for each request.
export async function socketServer(respond) {
    const onSocket = (socket) => socket.on('message', (frame) => respond(socket, JSON.parse(frame)));
    const server = await listen({ hosts: ['127.0.0.1'], port: 0, onSocket, onPage: sendPage });
    onTestEnd(server.close);
    return { host: '127.0.0.1', port: server.port };
}
