import { byAddress } from '../../utils/devices';
import { loadDevices } from '../database/devices';
import { findNetwork, updateNetwork } from '../database/networks';

// The only way from SQLite into the store, so a screen never shows what was not saved.
export function createRecords({ database, store, networkId }) {
    // Runs `work(sql)` in one transaction. It returns the ids of the devices it added, changed or deleted.
    async function saveDevices(work) {
        await database.write(async (sql) => {
            const ids = new Set(await work(sql));
            return { ids, reloaded: await loadDevices(sql, [...ids]) };
        }, showDevices);
    }

    function showDevices({ ids, reloaded }) {
        if (ids.size === 0) return;
        const untouched = store.getState().devices.filter((device) => !ids.has(device.id));
        store.setState({ devices: [...untouched, ...reloaded].sort(byAddress) });
    }

    async function saveRecord(changes) {
        await database.write(
            async (sql) => {
                await updateNetwork(sql, networkId, changes);
                return findNetwork(sql, networkId);
            },
            (record) => store.setState({ record }),
        );
    }

    return { saveDevices, saveRecord };
}
