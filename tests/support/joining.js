// Joining and creating networks, without screens.
import { createConnectFlow } from '../../features/networks/services/connectFlow';
import { listNetworks } from '../../services/database/networks';
import { onTestEnd } from './cleanUp';
import { waitOut } from './time';
import { gatewayWith, newPhone, startAppOn } from './world';

export const nodesAt = (...addresses) => addresses.map((address) => ({ address }));
export const commandsSentTo = (gateway) => gateway.requests.map((request) => request.cmd);
export const savedNetworks = (app) => app.database.read(listNetworks);

// Without an `app`, this is on a new phone.
export async function startFlow({ intent = 'join', app: runningApp } = {}) {
    const app = runningApp ?? (await startAppOn(newPhone()));
    const flow = createConnectFlow(app, intent);
    const leave = flow.attach();
    onTestEnd(leave);
    return { app, phone: app.adapters, flow, leave };
}

// Submits the form for `gateway`, and resolves when the flow has reached its next step.
export async function connectTo(gateway, { name = '', ...flowOptions } = {}) {
    const world = await startFlow(flowOptions);
    await waitOut(world.flow.connect({ host: gateway.host, port: gateway.port, name }));
    return { ...world, gateway, network: world.app.store.getState().network };
}

// Switches `gateway` off, and resolves with the same gateway on the same port of another host.
export async function moveGateway(gateway, host) {
    await gateway.stop();
    return gatewayWith(gateway.mesh.nodes(), {
        gatewayId: gateway.mesh.gatewayId,
        hosts: [host],
        port: gateway.port,
    });
}
