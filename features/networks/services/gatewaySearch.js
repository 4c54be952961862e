import { createStore } from 'zustand/vanilla';
import { listNetworks } from '../../../services/database/networks';
import { scanSubnet } from './scanSubnet';

const NOT_STARTED = {
    // notStarted, searching, stopped, finished or impossible (the phone has no local address)
    phase: 'notStarted',
    port: null,
    // The Wi-Fi adapter's description of the phone's connection, once it is known.
    connection: null,
    progress: { done: 0, total: 0 },
    // { gatewayId, host, port, deviceCount, saved } in the order found, so that no row moves under a thumb.
    gateways: [],
};

// "Find gateways": a search of the phone's own Wi-Fi that can be watched, stopped and started again.
export function createGatewaySearch({ adapters, database, toasts }) {
    const store = createStore(() => NOT_STARTED);
    let attempt = null;

    function addGateway({ host, port, status: { gatewayId, nodes } }, networks) {
        const { gateways } = store.getState();
        // A gateway with both a cable and Wi-Fi answers at two hosts.
        if (gateways.some((gateway) => gateway.gatewayId === gatewayId)) return;

        const saved = networks.find((network) => network.gatewayId === gatewayId) ?? null;
        store.setState({
            gateways: [...gateways, { gatewayId, host, port, deviceCount: nodes.length, saved }],
        });
    }

    async function search(port, signal) {
        function show(state) {
            if (!signal.aborted) store.setState(state);
        }

        const connection = await adapters.wifi.describeConnection();
        show({ connection, phase: connection.address ? 'searching' : 'impossible' });
        if (!connection.address) return;

        const networks = await database.read(listNetworks);
        await scanSubnet(adapters, {
            address: connection.address,
            port,
            signal,
            onFound: (found) => addGateway(found, networks),
            onProgress: (progress) => show({ progress }),
        });
        show({ phase: 'finished' });
    }

    function stop() {
        attempt?.abort();
        if (store.getState().phase === 'searching') store.setState({ phase: 'stopped' });
    }

    async function start(port) {
        attempt?.abort();
        attempt = new AbortController();
        store.setState({ ...NOT_STARTED, phase: 'searching', port });
        try {
            await search(port, attempt.signal);
        } catch (error) {
            stop();
            toasts.showError(error);
        }
    }

    // Every host that was asked under iOS's Local Network prompt, or before a visit to Settings, was missed.
    function repeatIfIncomplete() {
        const { phase, gateways, port } = store.getState();
        const foundNothing = ['finished', 'impossible'].includes(phase) && gateways.length === 0;
        if (phase === 'searching' || foundNothing) start(port);
    }

    return {
        store,
        start,
        stop,

        // Call when the screen appears, and call the result when it goes.
        attach() {
            const stopListening = adapters.appState.onActive(repeatIfIncomplete);
            return () => {
                stopListening();
                stop();
            };
        },
    };
}
