import { selectIsConnected } from '../../../services/network/store';
import { deviceWithId } from '../../../utils/devices';
import { unmetTargets } from '../utils/planner';
import { RenumberError } from './errors';
import { moveDevice } from './moveDevice';

const LINK_LOST = {
    title: 'Link lost',
    text: 'The link to the gateway dropped, so the plan went no further.',
};

const deviceWith = (network, hwId) => deviceWithId(network.store.getState().devices, hwId);

function changedElsewhere(network, hwId) {
    return new RenumberError({
        title: `${deviceWith(network, hwId)?.name ?? hwId} is not where the plan expected`,
        text: 'Something else, such as another phone, has moved or unbonded it.',
    });
}

// Carries `steps` out one at a time. Resolves with 'finished' or 'stopped', and rejects at the first that
// fails. `onProgress` is told when `done` (the number of steps made), `activeHwId` or `isChecking` changes.
export async function runSteps(network, { steps, targets, shouldStop, onProgress }) {
    // A step outlasts a dropped link, to learn what happened. The plan must not then carry on by itself.
    let hasLinkDropped = false;
    const stopWatching = network.store.subscribe((state) => (hasLinkDropped ||= !selectIsConnected(state)));

    try {
        for (const [position, { hwId, from, to }] of steps.entries()) {
            if (hasLinkDropped) throw new RenumberError(LINK_LOST);
            if (shouldStop()) return 'stopped';

            const device = deviceWith(network, hwId);
            if (device?.address !== from) throw changedElsewhere(network, hwId);
            onProgress({ activeHwId: hwId });
            await moveDevice(network, device.id, to, { onChecking: () => onProgress({ isChecking: true }) });
            onProgress({ done: position + 1, activeHwId: null, isChecking: false });
        }
    } finally {
        stopWatching();
    }

    const [strayed] = unmetTargets(network.bondedDevices(), targets);
    if (strayed) throw changedElsewhere(network, strayed.hwId);
    return 'finished';
}
