import { GatewayError } from '../gateway/errors';
import { Priority } from '../gateway/radioQueue';

// Fills the radio's idle time, one request at a time: new devices first, then the reading round.
export function createBackgroundReads({ link, readDevice, enumerations, rounds, reportError }) {
    let isWorking = false;

    // A device that does not answer shows as offline; only a fault of the phone's needs telling.
    function read(device) {
        readDevice(device.id, { priority: Priority.background })
            .catch((error) => error instanceof GatewayError || reportError(error))
            .then(enumerations.showProgress);
    }

    async function nextDevice() {
        await link.whenRadioFree();
        if (!link.isConnected()) return undefined;
        return enumerations.next() ?? rounds.next() ?? enumerations.nextRetry();
    }

    return async function work() {
        enumerations.showProgress();
        if (isWorking) return;

        isWorking = true;
        for (let device = await nextDevice(); device; device = await nextDevice()) read(device);
        isWorking = false;
    };
}
