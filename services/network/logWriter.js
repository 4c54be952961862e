import { appendLogEntries } from '../database/logEntries';
import { deviceAt } from './store';

// Collects the link's traffic while logging is on, and saves it in batches.
export function createLogWriter({ database, store }) {
    let unsaved = [];

    function note(entry) {
        if (!store.getState().record.loggingOn) return;
        // Addresses move, so the entry remembers which device it was about.
        unsaved.push({ ...entry, hwId: deviceAt(store, entry.address)?.hwId ?? null });
    }

    async function save() {
        if (unsaved.length === 0) return;
        const entries = unsaved;
        unsaved = [];
        await database.write((sql) => appendLogEntries(sql, store.getState().record.id, entries));
    }

    return { note, save };
}
