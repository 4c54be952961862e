import { FIRST_ADDRESS, LAST_ADDRESS } from '../../../constants/limits';

export const deviceLine = (device) => ({ key: device.hwId, device });

// A line for each of `devices`, which are in address order, and one for each run of free addresses.
export function linesWithGaps(devices) {
    const lines = [];
    let first = FIRST_ADDRESS;

    function addGapUpTo(last) {
        if (first <= last) lines.push({ key: `gap-${first}`, gap: { first, last } });
    }

    for (const device of devices) {
        addGapUpTo(device.address - 1);
        lines.push(deviceLine(device));
        first = device.address + 1;
    }
    addGapUpTo(LAST_ADDRESS);
    return lines;
}
