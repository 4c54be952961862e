import { shallow } from 'zustand/vanilla/shallow';
import { isUnread } from '../../utils/devices';
import { steadyNow } from '../../utils/steadyNow';
import { bondedDevices } from './store';

// Long enough for an answer to have been saved.
const JUST_ASKED_MS = 6000;
const FIRST_RETRY_MS = 30_000;
const SLOWEST_RETRY_MS = 15 * 60_000;

// Chooses the devices that still have to list their sensors. The need is stored with each device, so an
// import carries on after a dropped link or a restart.
export function createEnumerations({ store, attempts }) {
    const waiting = () => bondedDevices(store).filter((device) => device.needsEnumeration);
    const isUnasked = (device) => attempts.of(device.id).askedAt === 0;
    const hasFailed = (device) => attempts.of(device.id).failures > 0;
    const sinceAsked = (device) => steadyNow() - attempts.of(device.id).askedAt;
    const retryDelay = (device) =>
        Math.min(FIRST_RETRY_MS * 2 ** (attempts.of(device.id).failures - 1), SLOWEST_RETRY_MS);

    // Devices that have been asked come last, as their answers may only be waiting for slow storage.
    function next() {
        const candidates = waiting().filter((device) => !hasFailed(device));
        return candidates.find(isUnasked) ?? candidates.find((device) => sinceAsked(device) > JUST_ASKED_MS);
    }

    function showProgress() {
        const total = bondedDevices(store).length;
        const left = waiting().filter((device) => isUnread(device) && !hasFailed(device)).length;
        const importProgress = left === 0 ? null : { done: total - left, total };
        if (!shallow(importProgress, store.getState().importProgress)) store.setState({ importProgress });
    }

    return {
        showProgress,
        next,
        nextRetry: () =>
            waiting().find((device) => hasFailed(device) && sinceAsked(device) > retryDelay(device)),
    };
}
