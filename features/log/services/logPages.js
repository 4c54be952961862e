import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import { findLastLogId, listLogEntriesAfter, listLogPage } from '../../../services/database/logEntries';

const PAGE_SIZE = 100;

// The entries that match `filter`, newest first, loaded a page at a time. `entries` is null until the first.
// New entries only set `hasNewer`: a list that moved by itself could not be read or tapped.
export function createLogPages(network, filter) {
    const store = createStore(() => ({ entries: null, hasOlder: false, hasNewer: false, error: null }));
    // Each load starts from what the one before it left, so no page is added twice.
    const loads = new PQueue({ concurrency: 1 });
    let lastIdAtReload = 0;

    const load = (changeOfState) =>
        loads.add(() => changeOfState().then(store.setState, (error) => store.setState({ error })));

    async function withNextPage(entries) {
        const page = await network.database.read((sql) =>
            listLogPage(sql, network.id, { filter, beforeId: entries.at(-1)?.id, limit: PAGE_SIZE }),
        );
        return { entries: [...entries, ...page], hasOlder: page.length === PAGE_SIZE, error: null };
    }

    async function newest() {
        await network.saveLog();
        lastIdAtReload = await network.database.read(findLastLogId);
        return { ...(await withNextPage([])), hasNewer: false };
    }

    async function older() {
        const { entries, hasOlder } = store.getState();
        return hasOlder ? withNextPage(entries) : {};
    }

    async function news() {
        const found = await network.database.read((sql) =>
            listLogEntriesAfter(sql, network.id, { filter, afterId: lastIdAtReload, limit: 1 }),
        );
        const hasNewer = found.length > 0;
        // An empty list has nothing to hold still, and would go on saying that the log is empty.
        return hasNewer && store.getState().entries?.length === 0 ? newest() : { hasNewer };
    }

    return {
        store,
        reload: () => load(newest),
        loadOlder: () => load(older),
        lookForNewer: () => load(news),
    };
}
