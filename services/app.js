import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { openDatabase } from './database/database';
import { startHousekeeping } from './housekeeping';
import { openNetwork } from './network/network';
import { createToasts } from './toasts';

const LAST_NETWORK_KEY = 'lastNetworkId';

// Everything behind the screens: the database, and the one network that is open.
export async function startApp(adapters) {
    const database = await openDatabase(adapters);
    const toasts = createToasts(adapters.haptics);
    const store = createStore(() => ({ network: null }));
    // Two quick taps on two networks must not leave both with a link.
    const switches = new PQueue({ concurrency: 1 });

    async function close() {
        const { network } = store.getState();
        store.setState({ network: null });
        await network?.close();
    }

    async function open(networkId) {
        if (store.getState().network?.id === networkId) return store.getState().network;

        await close();
        const network = await openNetwork(networkId, {
            database,
            adapters,
            reportError: toasts.showBackgroundError,
        });
        store.setState({ network });
        await adapters.settings.setItem(LAST_NETWORK_KEY, networkId).catch(toasts.showBackgroundError);
        return network;
    }

    async function reopenLast() {
        const networkId = await adapters.settings.getItem(LAST_NETWORK_KEY);
        if (networkId) await open(networkId);
    }

    // Without it the app starts on the list of networks, which is better than not starting.
    await reopenLast().catch(toasts.showBackgroundError);
    const housekeeping = startHousekeeping({ database, reportError: toasts.showBackgroundError });

    return {
        adapters,
        database,
        store,
        toasts,
        openNetwork: (networkId) => switches.add(() => open(networkId)),
        closeNetwork: () => switches.add(close),
        async stop() {
            await Promise.all([housekeeping.stop(), switches.add(close)]);
            await database.close();
        },
    };
}
