import { startDeadline } from './deadline';
import { GatewayError } from './errors';
import { carriesKey, readFrame, readNodeSeen, readReply } from './frames';
import { abandonSocket } from './socket';
import { nodeSeenEntry, noReplyEntry, replyEntry, requestEntry, unmatchedEntry } from './traffic';

const SOCKET_OPEN = 1;

// What a link carries from one socket to the next, as a late reply may come down the new one.
export function newHistory() {
    return { requestCount: 0, keyWasSent: false };
}

// Matches requests with replies on one open socket.
// `listeners` may have onTraffic, onNodeSeen, onLateReply and onDropped.
export function createConnection(socket, listeners = {}, history = newHistory()) {
    const unanswered = new Map();
    const timedOutIds = new Set();
    let isClosed = false;

    // A `quiet` request is logged only if it fails.
    function send({ cmd, addr, args = {} }, { shape, timeoutMs, quiet = false }) {
        if (isClosed || socket.readyState !== SOCKET_OPEN) return Promise.reject(new GatewayError('offline'));

        history.requestCount += 1;
        const request = { id: `r${history.requestCount}`, cmd, addr, args };
        const sentEntry = requestEntry(request);
        if (!quiet) listeners.onTraffic?.(sentEntry);
        history.keyWasSent ||= carriesKey(request);

        return new Promise((resolve, reject) => {
            const cancelDeadline = startDeadline(timeoutMs, () => {
                timedOutIds.add(request.id);
                giveUp(request.id, 'timeout');
            });
            const heldEntry = quiet ? sentEntry : null;
            unanswered.set(request.id, { request, shape, heldEntry, cancelDeadline, resolve, reject });
            socket.send(JSON.stringify(request));
        });
    }

    function finish(id, { data, error }, lastEntry) {
        const { heldEntry, cancelDeadline, resolve, reject } = unanswered.get(id);
        unanswered.delete(id);
        cancelDeadline();

        if (heldEntry && error) listeners.onTraffic?.(heldEntry);
        if (!heldEntry || error) listeners.onTraffic?.(lastEntry);

        if (error) reject(error);
        else resolve(data);
    }

    function giveUp(id, kind) {
        const error = new GatewayError(kind);
        finish(id, { error }, noReplyEntry(unanswered.get(id).request, error));
    }

    function receive(frame) {
        const id = frame.message?.id;
        const nodeSeen = readNodeSeen(frame.message);

        if (unanswered.has(id)) {
            const { request, shape } = unanswered.get(id);
            const outcome = readReply(frame.message, request, shape);
            finish(id, outcome, replyEntry(request, frame, outcome));
        } else if (nodeSeen) {
            listeners.onTraffic?.(nodeSeenEntry(nodeSeen, frame));
            listeners.onNodeSeen?.({ address: nodeSeen.addr, rssi: nodeSeen.rssi });
        } else {
            listeners.onTraffic?.(unmatchedEntry(frame, history));
            if (timedOutIds.delete(id)) listeners.onLateReply?.();
        }
    }

    function close() {
        if (isClosed) return;
        isClosed = true;
        abandonSocket(socket);
        for (const id of [...unanswered.keys()]) giveUp(id, 'dropped');
    }

    socket.onmessage = (event) => receive(readFrame(event.data));
    socket.onclose = () => {
        close();
        listeners.onDropped?.();
    };

    return { send, close };
}
