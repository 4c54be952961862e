import { shallow } from 'zustand/vanilla/shallow';
import { isUnread } from '../../utils/devices';
import { bondedDevices } from './store';

// Long enough for an answer to have been saved.
const JUST_ASKED_MS = 6000;
const FIRST_RETRY_MS = 30_000;
const SLOWEST_RETRY_MS = 15 * 60_000;

// Chooses the devices that still have to list their sensors. The need is stored with each device, so an
// import carries on after a dropped link or a restart.
export function createEnumerations({ store, attempts }) {
    const waiting = () => bondedDevices(store).filter((device) => device.needsEnumeration);
    const hasFailed = (device) => attempts.of(device.id).failures > 0;
    const sinceAsked = (device) => Date.now() - attempts.of(device.id).askedAt;
    const retryDelay = (device) =>
        Math.min(FIRST_RETRY_MS * 2 ** (attempts.of(device.id).failures - 1), SLOWEST_RETRY_MS);

    // A request that went down with the link has no answer to wait for.
    function mayBeSaving(device) {
        const askedOnThisLink = attempts.of(device.id).askedAt >= store.getState().record.lastConnectedAt;
        return askedOnThisLink && sinceAsked(device) <= JUST_ASKED_MS;
    }

    function showProgress() {
        const total = bondedDevices(store).length;
        const left = waiting().filter((device) => isUnread(device) && !hasFailed(device)).length;
        const importProgress = left === 0 ? null : { done: total - left, total };
        if (!shallow(importProgress, store.getState().importProgress)) store.setState({ importProgress });
    }

    return {
        showProgress,
        next: () => waiting().find((device) => !hasFailed(device) && !mayBeSaving(device)),
        nextRetry: () =>
            waiting().find((device) => hasFailed(device) && sinceAsked(device) > retryDelay(device)),
    };
}
