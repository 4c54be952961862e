import { parseTag } from '../../../utils/deviceCodes';
import { createScanFilter } from './scanFilter';

// Resolves with { failure } or { code }, which is null for a tag that holds something else.
// The tag of `lastHwId` is passed over for as long as the phone stays against it.
export async function readNextTag(nfc, lastHwId, signal) {
    const filter = createScanFilter(lastHwId);
    filter.noteReaderReady();

    for (;;) {
        const { records, failure } = await nfc.readTag(signal);
        if (failure) return { failure };
        const code = parseTag(records);
        if (filter.hasComeIntoView(code)) return { code };
    }
}
