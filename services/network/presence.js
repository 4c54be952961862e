import { idsOf } from '../../utils/ids';
import { markOffline, markOnline, markSeen } from '../database/devices';
import { bondedDevices, deviceAt } from './store';

const INTERVALS_UNTIL_OFFLINE = 3;

// Keeps each device's `online`, `lastSeenAt` and `rssi` current.
export function createPresence({ store, records, attempts, rounds }) {
    // Events can come fifty times a second, so they wait here and are saved together.
    const sightings = new Map();

    function noteSighting({ address, rssi }) {
        const device = deviceAt(store, address);
        if (!device) return;
        sightings.set(device.id, { id: device.id, seenAt: Date.now(), rssi });
        attempts.noteSeen(device.id);
    }

    function onlineTimeoutMs() {
        const { onlineTimeoutSec } = store.getState().record;
        return onlineTimeoutSec === null
            ? INTERVALS_UNTIL_OFFLINE * rounds.intervalInForceMs()
            : onlineTimeoutSec * 1000;
    }

    function isOnline({ id, online, lastSeenAt }, timeoutMs) {
        // A slow round stretches the timeout, which must not revive a device that has stopped answering.
        if (!online && attempts.of(id).failures > 0) return false;
        // `lastSeenAt` lies ahead if the phone's clock has been set back since.
        return lastSeenAt !== null && Math.abs(Date.now() - lastSeenAt) <= timeoutMs;
    }

    function findOutdated() {
        const timeoutMs = onlineTimeoutMs();
        return bondedDevices(store).filter((device) => device.online !== isOnline(device, timeoutMs));
    }

    async function save() {
        if (sightings.size === 0 && findOutdated().length === 0) return;

        const seen = [...sightings.values()];
        sightings.clear();
        await records.saveDevices(async (sql) => {
            const outdated = findOutdated();
            const goneQuiet = outdated.filter((device) => device.online);
            const seenInTime = outdated.filter((device) => !device.online);
            return [
                ...(await markOffline(sql, idsOf(goneQuiet))),
                ...(await markOnline(sql, idsOf(seenInTime))),
                ...(await markSeen(sql, seen)),
            ];
        });
    }

    return { noteSighting, save };
}
