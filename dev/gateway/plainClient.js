import { createConnection } from '../../services/gateway/connection.js';
import { gatewayOperations } from '../../services/gateway/operations.js';
import { connectSocket } from '../../services/gateway/socket.js';
import { openNodeSocket } from '../standIns/socket.js';

// A client with none of the app's scheduling.
export async function plainClient(gateway) {
    return gatewayOperations(createConnection(await connectSocket(openNodeSocket, gateway)));
}
