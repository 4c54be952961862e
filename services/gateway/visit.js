import { createConnection } from './connection';
import { GatewayError } from './errors';
import { gatewayOperations } from './operations';
import { connectSocket } from './socket';

// Connects to a gateway that is not the open network's, and resolves with its `status`.
export async function visitGateway(openSocket, endpoint, signal) {
    const connection = createConnection(await connectSocket(openSocket, endpoint, signal));
    try {
        return await gatewayOperations(connection).status();
    } catch (error) {
        throw new GatewayError(error.kind === 'timeout' ? 'unreachable' : 'incompatible');
    } finally {
        connection.close();
    }
}
