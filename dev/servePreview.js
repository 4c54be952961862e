import { once } from 'node:events';
import { createServer } from 'node:http';
import serve from 'serve-handler';

const OPTIONS = {
    public: 'dev/preview/dist',
    rewrites: [{ source: '**', destination: '/index.html' }],
};

// Serves what `npm run preview:export` wrote, on a free loopback port.
export async function servePreview() {
    const server = createServer((request, response) => serve(request, response, OPTIONS)).listen(
        0,
        '127.0.0.1',
    );
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections(),
    };
}
