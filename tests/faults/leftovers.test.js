import { passTime, until } from '../support/time';
import { gatewayWith, linkState, newPhone, saveNetwork, startAppOn } from '../support/world';

test('500 reconnects and network switches leave no socket, timer or listener behind', async () => {
    const phone = newPhone();
    const gateways = [await gatewayWith([{ address: 1 }]), await gatewayWith([{ address: 2 }])];
    const count = () => ({
        sockets: gateways[0].clientCount() + gateways[1].clientCount(),
        timers: jest.getTimerCount(),
        listeners: phone.appState.listenerCount() + phone.wifi.listenerCount(),
    });
    const app = await startAppOn(phone);
    const networkIds = [await saveNetwork(app, gateways[0]), await saveNetwork(app, gateways[1])];

    for (let turn = 0; turn < 500; turn += 1) {
        const network = await app.openNetwork(networkIds[turn % 2]);
        await until(() => linkState(network) === 'connected');
        gateways[turn % 2].dropLinks();
        await until(() => linkState(network) === 'offline');
        // Every third network is left while it is still connecting.
        const reconnecting = network.reconnect();
        if (turn % 3 !== 0) await reconnecting;
    }
    await app.stop();
    await passTime(500);

    expect(count()).toEqual({ sockets: 0, timers: 0, listeners: 0 });
});
