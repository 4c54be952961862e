import PQueue from 'p-queue';
import { createConnection, newHistory } from './connection';
import { GatewayError } from './errors';
import { gatewayOperations } from './operations';
import { createRadioQueue } from './radioQueue';
import { abandonSocket, connectSocket } from './socket';

const HEARTBEAT_MS = 4000;
const FIRST_RETRIES_MS = [2000, 4000, 8000];
const LATER_RETRIES_MS = 30_000;

export const CONNECTING = { state: 'connecting', error: null, retryAt: null };

// Keeps a connection to one known gateway up: it connects, checks who answered, sends heartbeats and retries.
// `listeners` has onState, onNodeSeen, onTraffic and expectStatus. The last is called as each `status`
// goes out, and returns the function that applies its reply.
export function createLink({ openSocket, gatewayId, getEndpoint, listeners }) {
    const radio = createRadioQueue();
    // One `status` at a time, so that an older list can never be applied after a newer one.
    const statusQueue = new PQueue({ concurrency: 1 });
    const history = newHistory();
    let current = CONNECTING;
    // The latest try at connecting. Each keeps itself as `mine`, to tell when it has been replaced.
    let attempt = null;
    let failuresInARow = 0;
    let timer = null;

    function report(next) {
        current = next;
        listeners.onState(next);
    }

    function schedule(task, ms) {
        clearTimeout(timer);
        timer = setTimeout(task, ms);
    }

    function hangUp() {
        clearTimeout(timer);
        attempt?.controller.abort();
        attempt?.connection?.close();
        attempt = null;
        radio.refuseWaiting();
    }

    function fail(failedAttempt, error) {
        if (failedAttempt !== attempt) return;
        hangUp();
        const delay = FIRST_RETRIES_MS[failuresInARow] ?? LATER_RETRIES_MS;
        failuresInARow += 1;
        // The badge stays on Offline through these retries, rather than flickering with each.
        schedule(() => connect('offline'), delay);
        report({ state: 'offline', error, retryAt: Date.now() + delay });
    }

    function listenersFor(mine) {
        return {
            onTraffic: listeners.onTraffic,
            onNodeSeen: (sighting) => isConnected() && listeners.onNodeSeen(sighting),
            onLateReply: check,
            onDropped: () => fail(mine, new GatewayError('dropped')),
        };
    }

    async function connect(stateMeanwhile) {
        if (isClosed()) return;
        hangUp();
        const mine = { controller: new AbortController(), connection: null, gateway: null };
        attempt = mine;
        report({ state: stateMeanwhile, error: current.error, retryAt: null });
        try {
            const socket = await connectSocket(openSocket, getEndpoint(), mine.controller.signal);
            if (attempt !== mine) return abandonSocket(socket);
            mine.connection = createConnection(socket, listenersFor(mine), history);
            mine.gateway = gatewayOperations(mine.connection);
            await askStatus(mine);
            if (attempt !== mine) return;
            failuresInARow = 0;
            report({ state: 'connected', error: null, retryAt: null });
        } catch (error) {
            fail(mine, error);
        }
    }

    // A `status` that fails in any way takes the link down.
    function askStatus(mine, options) {
        return statusQueue.add(async () => {
            try {
                const onStatus = listeners.expectStatus();
                const status = await mine.gateway.status(options);
                if (status.gatewayId !== gatewayId) throw new GatewayError('differentGateway');
                await onStatus(status);
                // Not sooner: a heartbeat that fell due before the link was up would be the last.
                if (attempt === mine) schedule(check, HEARTBEAT_MS);
                return status;
            } catch (error) {
                fail(mine, error);
                throw error;
            }
        });
    }

    function isConnected() {
        return current.state === 'connected';
    }

    function isClosed() {
        return current.state === 'closed';
    }

    // Asks for `status`, and resolves with it once it has been applied.
    async function refresh(options) {
        if (!isConnected()) throw new GatewayError('offline');
        return askStatus(attempt, options);
    }

    function check() {
        // A failure has already been reported, as the link going offline.
        refresh({ quiet: true }).catch(() => {});
    }

    // Runs `job(gateway)` with the radio to itself. Offline, nothing is queued.
    async function onRadio(job, options) {
        if (!isConnected()) throw new GatewayError('offline');
        const { gateway } = attempt;
        return radio.run(() => job(gateway), options);
    }

    return {
        isConnected,
        isClosed,
        refresh,
        check,
        onRadio,
        whenRadioFree: radio.whenFree,
        withoutBackground: radio.withoutBackground,
        reconnect: () => connect('connecting'),
        // For when the app comes to the front or the phone's network changes.
        wake() {
            if (isConnected()) check();
            else connect(current.state);
        },
        close() {
            hangUp();
            report({ state: 'closed', error: null, retryAt: null });
        },
    };
}
