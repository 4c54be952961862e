import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';

// Serves a WebSocket at /api, and `onPage` for plain HTTP, on one port of each of `hosts`.
export async function listen({ hosts, port, onSocket, onPage }) {
    const sockets = new WebSocketServer({ noServer: true, path: '/api' });
    const servers = [];
    let boundPort = port;

    for (const host of hosts) {
        const server = createServer(onPage).listen(boundPort, host);
        server.on('upgrade', (request, stream, head) =>
            sockets.handleUpgrade(request, stream, head, onSocket),
        );
        await once(server, 'listening');
        boundPort = server.address().port;
        servers.push(server);
    }

    async function close() {
        sockets.clients.forEach((socket) => socket.terminate());
        sockets.close();
        for (const server of servers) {
            server.close();
            server.closeAllConnections();
        }
        await Promise.all(servers.map((server) => once(server, 'close')));
    }

    return { port: boundPort, clients: sockets.clients, close };
}
