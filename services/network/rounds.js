import { isBonded } from '../../utils/devices';
import { idsOf } from '../../utils/ids';
import { steadyNow } from '../../utils/steadyNow';
import { bondedDevices, findDevice } from './store';

const MOST_ROUNDS_SKIPPED = 8;
// A dead device holds the radio about six times as long as a live one, so this wastes a tenth of a round.
const DEVICES_PER_FAILED_RETRY = 60;

// Chooses the devices of a reading round. There is one round at a time.
export function createRounds({ store, attempts, isAutoReadAllowed }) {
    let round = null;
    let lastStartedAt = 0;

    const chosenIntervalMs = () => store.getState().record.intervalSec * 1000;
    const isAutoReading = () => store.getState().record.autoRead && isAutoReadAllowed();

    // The chosen interval, or the time that reading every device takes if that is longer.
    function intervalInForceMs() {
        const answering = bondedDevices(store).filter((device) => !attempts.keepsFailing(device.id));
        const radioMs = answering.reduce((sum, device) => sum + attempts.of(device.id).radioMs, 0);
        return Math.max(chosenIntervalMs(), radioMs, round ? steadyNow() - round.startedAt : 0);
    }

    // A device that was read a moment ago sits the round out. One that keeps failing sits out several.
    function isDue(id) {
        const { askedAt, failures } = attempts.of(id);
        const sinceAsked = steadyNow() - askedAt;
        if (!attempts.keepsFailing(id)) return sinceAsked >= chosenIntervalMs() / 2;
        const roundsToSkip = Math.min(2 ** (failures - 1), MOST_ROUNDS_SKIPPED);
        return sinceAsked >= roundsToSkip * intervalInForceMs();
    }

    // Longest unread first, so a round that was cut short carries on where it was. Failing devices go last.
    function inReadingOrder() {
        const compare = (first, second) => first.failures - second.failures || first.askedAt - second.askedAt;
        const ids = idsOf(bondedDevices(store));
        return ids.sort((first, second) => compare(attempts.of(first), attempts.of(second)));
    }

    function start(waitingIds) {
        round = { waitingIds, askedIds: [], startedAt: steadyNow(), onFinished: [] };
    }

    function finish() {
        round?.onFinished.forEach((resolve) => resolve());
        round = null;
    }

    const isManual = () => round.onFinished.length > 0;

    function isWorthAsking(device) {
        if (!device || !isBonded(device)) return false;
        if (isManual()) return true;
        if (!isDue(device.id)) return false;
        if (!attempts.keepsFailing(device.id)) return true;

        const allowed = Math.max(1, Math.floor(bondedDevices(store).length / DEVICES_PER_FAILED_RETRY));
        return round.askedIds.filter(attempts.keepsFailing).length < allowed;
    }

    function next() {
        const isTime = steadyNow() - lastStartedAt >= chosenIntervalMs();
        if (!round && isAutoReading() && isTime) start(inReadingOrder());
        if (round && !isManual() && !isAutoReading()) finish();
        if (!round) return undefined;

        while (round.waitingIds.length > 0) {
            const device = findDevice(store, round.waitingIds.shift());
            if (isWorthAsking(device)) {
                round.askedIds.push(device.id);
                return device;
            }
        }
        lastStartedAt = round.startedAt;
        finish();
        return undefined;
    }

    // Starts a round of every device, or widens the one under way. Resolves when it ends.
    function readAll() {
        if (!round) start([]);
        round.waitingIds = inReadingOrder().filter((id) => !round.askedIds.includes(id));
        return new Promise((resolve) => round.onFinished.push(resolve));
    }

    return { next, readAll, abandon: finish, intervalInForceMs };
}
