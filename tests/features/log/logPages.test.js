import { clearLog } from '../../../features/log/services/clearLog';
import { createLogPages } from '../../../features/log/services/logPages';
import { numberedEntries, storeLogEntries } from '../../support/history';
import { openNetworkWith } from '../../support/world';

async function pagesOf(entries, filter) {
    const { network } = await openNetworkWith([]);
    await clearLog(network);
    await storeLogEntries(network, entries);
    const pages = createLogPages(network, filter);
    await pages.reload();
    return { ...pages, network };
}

test('only the first page is loaded at the start', async () => {
    const { store } = await pagesOf(numberedEntries(150));

    expect(store.getState().entries).toHaveLength(100);
});

test('reaching the end twice at once repeats no entry', async () => {
    const { store, loadOlder } = await pagesOf(numberedEntries(150));

    await Promise.all([loadOlder(), loadOlder()]);

    expect(store.getState().entries).toMatchObject(numberedEntries(150).reverse());
});

test('a new entry that the filter hides is not news', async () => {
    const { network, store, lookForNewer } = await pagesOf([], { errorsOnly: true });

    await storeLogEntries(network, [{ status: 'ok' }]);
    await lookForNewer();

    expect(store.getState().hasNewer).toBe(false);
});

test('an empty log shows its first entry without being asked', async () => {
    const { network, store, lookForNewer } = await pagesOf([]);

    await storeLogEntries(network, numberedEntries(1));
    await lookForNewer();

    expect(store.getState()).toMatchObject({ entries: numberedEntries(1), hasNewer: false });
});
