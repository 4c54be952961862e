import { Priority } from '../gateway/radioQueue';

// Fills the radio's idle time, one request at a time: new devices first, then the reading round.
export function createBackgroundReads({ link, tryToRead, enumerations, rounds }) {
    let isWorking = false;

    async function read(device) {
        await tryToRead(device.id, { priority: Priority.background });
        enumerations.showProgress();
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
        // One reply is saved while the next request is on the air. Any more would queue up in the database.
        let lastRead = null;
        for (let device = await nextDevice(); device; device = await nextDevice()) {
            const readBefore = lastRead;
            lastRead = read(device);
            await readBefore;
        }
        isWorking = false;
    };
}
