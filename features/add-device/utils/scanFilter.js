import { steadyNow } from '../../../utils/steadyNow';

// Longer than a shaking hand loses a label for, and than an NFC reader takes to start again.
const OUT_OF_VIEW_MS = 2500;

// A reader reports a label over and over for as long as it is in view. This lets only the first through.
// `lastHwId` is a device that was read before this reader started, and may still be in front of it.
export function createScanFilter(lastHwId) {
    // By hwId. Everything that is not a device code counts as one label, under `undefined`.
    const lastSeenAt = new Map(lastHwId ? [[lastHwId, Infinity]] : []);

    return {
        // However long a camera takes to start, the last label has not been out of view meanwhile.
        noteReaderReady() {
            if (lastHwId) lastSeenAt.set(lastHwId, steadyNow());
        },

        hasComeIntoView(code) {
            const seenAt = lastSeenAt.get(code?.hwId) ?? -Infinity;
            lastSeenAt.set(code?.hwId, steadyNow());
            return steadyNow() - seenAt > OUT_OF_VIEW_MS;
        },
    };
}
