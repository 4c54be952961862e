import { formatEndpoint, hostProblem, portProblem } from '../../utils/hosts';
import { startDeadline } from './deadline';
import { GatewayError } from './errors';

export const CONNECT_TIMEOUT_MS = 5000;

// What Android and iOS report when a web server answers the upgrade request as an ordinary page.
const NOT_A_WEBSOCKET = /Expected HTTP 101|bad response code|Sec-WebSocket-Accept/i;
// What Android reports when the answer is not HTTP at all.
const NOT_HTTP = /Unexpected status line/i;

export function abandonSocket(socket) {
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() while connecting, so the socket may still open.
    socket.onopen = () => socket.close();
    socket.close();
}

// Resolves with an open socket. Aborting `signal` gives up on it.
export function connectSocket(openSocket, { host, port }, signal) {
    return new Promise((resolve, reject) => {
        // A malformed URL throws on a native thread on Android, where no `catch` can save the app.
        if (hostProblem(host) || portProblem(port) || signal?.aborted) {
            reject(new GatewayError('unreachable'));
            return;
        }

        const socket = openSocket(`ws://${formatEndpoint({ host, port })}/api`);
        const giveUp = () => fail('unreachable');
        const cancelDeadline = startDeadline(CONNECT_TIMEOUT_MS, giveUp);
        signal?.addEventListener('abort', giveUp);

        function stopWaiting() {
            cancelDeadline();
            signal?.removeEventListener('abort', giveUp);
        }

        function fail(kind, symptom) {
            stopWaiting();
            abandonSocket(socket);
            reject(new GatewayError(kind, { symptom }));
        }

        // The error event carries nothing; the close event that follows it has the reason.
        socket.onclose = (event) => {
            const reason = event.reason ?? '';
            if (NOT_A_WEBSOCKET.test(reason)) fail('incompatible', 'webServer');
            else if (NOT_HTTP.test(reason)) fail('incompatible', 'foreignReply');
            else giveUp();
        };
        socket.onopen = () => {
            stopWaiting();
            resolve(socket);
        };
    });
}
