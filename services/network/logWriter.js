import { appendLogEntries } from '../database/logEntries';
import { deviceAt } from './store';

// Collects the link's traffic while logging is on, and saves it in batches.
export function createLogWriter({ database, store }) {
    // The hwId that each command last went to. The radio carries one request at a time.
    const lastAsked = new Map();
    let unsaved = [];

    // Addresses move, so an entry remembers which device it was about, even if its frame does not say.
    // A reply is about the device that was asked, which may have left the address by the time it comes.
    function hwIdFor({ hwId, direction, command, address }) {
        if (hwId) return hwId;
        if (direction === 'in' && lastAsked.has(command)) return lastAsked.get(command);
        return deviceAt(store, address)?.hwId ?? null;
    }

    function note(entry) {
        const hwId = hwIdFor(entry);
        if (entry.direction === 'out') lastAsked.set(entry.command, hwId);
        if (store.getState().record.loggingOn) unsaved.push({ ...entry, hwId });
    }

    async function save() {
        if (unsaved.length === 0) return;
        const entries = unsaved;
        unsaved = [];
        await database.write((sql) => appendLogEntries(sql, store.getState().record.id, entries));
    }

    return { note, save };
}
