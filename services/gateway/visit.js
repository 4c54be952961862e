// Short connections to a gateway, apart from the open network's link.
import { steadyNow } from '../../utils/steadyNow';
import { createConnection } from './connection';
import { startDeadline } from './deadline';
import { GatewayError } from './errors';
import { gatewayOperations } from './operations';
import { CONNECT_TIMEOUT_MS, connectSocket } from './socket';

function explainFirstFailure(error, { ranOutOfTime, heardForeignFrame }) {
    const wasAnswered = !['timeout', 'dropped', 'offline'].includes(error.kind);
    if (wasAnswered || heardForeignFrame) {
        return new GatewayError('incompatible', { symptom: 'foreignReply' });
    }
    if (ranOutOfTime || error.kind === 'timeout') {
        return new GatewayError('unreachable', { symptom: 'silent' });
    }
    return new GatewayError('incompatible', { symptom: 'hungUp' });
}

// Connects, asks for `status`, runs `work(gateway, status)` and hangs up. Aborting `signal` hangs up early.
export async function withGateway(openSocket, endpoint, signal, work) {
    // Connecting and the first `status` share one timeout, as the user waits through both.
    const answerBy = steadyNow() + CONNECT_TIMEOUT_MS;
    const seen = { ranOutOfTime: false, heardForeignFrame: false };
    const connection = createConnection(await connectSocket(openSocket, endpoint, signal), {
        onTraffic: ({ command }) => (seen.heardForeignFrame ||= command === 'unmatched'),
    });
    const cancelDeadline = startDeadline(answerBy - steadyNow(), () => {
        seen.ranOutOfTime = true;
        connection.close();
    });
    signal?.addEventListener('abort', connection.close);

    try {
        const gateway = gatewayOperations(connection);
        const status = await gateway
            .status()
            .catch((error) => Promise.reject(explainFirstFailure(error, seen)))
            .finally(cancelDeadline);
        return await work(gateway, status);
    } finally {
        signal?.removeEventListener('abort', connection.close);
        connection.close();
    }
}

// Resolves with the gateway's `status`, and sends it nothing else.
export function visitGateway(openSocket, endpoint, signal) {
    return withGateway(openSocket, endpoint, signal, (gateway, status) => status);
}
