import { MAX_NAME_LENGTH } from '../constants/limits';

// A name as it is stored: on one line, with single spaces and composed accents.
export function cleanName(text) {
    return text
        .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
        .trim()
        .normalize('NFC');
}

// Two names clash when their keys are equal. Going through capitals also folds "ß" and "SS", "ς" and "σ".
export function nameKey(text) {
    return cleanName(text).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

export function nameKeysOf(devices) {
    return new Set(devices.map((device) => nameKey(device.name)));
}

export function nameHolder(text, devices) {
    const key = nameKey(text);
    return devices.find((device) => nameKey(device.name) === key);
}

export function nameLength(text) {
    return [...cleanName(text)].length;
}

// Returns why `text` cannot be a name beside `otherDevices`, or null when it can.
export function nameProblem(text, otherDevices = []) {
    if (nameLength(text) === 0) return 'Enter a name';
    if (nameLength(text) > MAX_NAME_LENGTH) return `A name has at most ${MAX_NAME_LENGTH} characters`;

    const holder = nameHolder(text, otherDevices);
    if (!holder) return null;
    return holder.address === null
        ? `${holder.name} is the name of a device that is no longer bonded`
        : `${holder.name} is already the name of address ${holder.address}`;
}

// `wanted` itself, or "Hall (2)" if that is taken.
export function freeName(wanted, takenNameKeys) {
    let name = wanted;
    for (let copy = 2; takenNameKeys.has(nameKey(name)); copy += 1) {
        const suffix = ` (${copy})`;
        const kept = [...wanted].slice(0, MAX_NAME_LENGTH - suffix.length);
        name = kept.join('').trimEnd() + suffix;
    }
    return name;
}

export function defaultDeviceName(hwId, takenNameKeys = new Set()) {
    return freeName(`Device ${hwId}`, takenNameKeys);
}

export function isDefaultDeviceName(name) {
    return /^Device [0-9A-F]{8}( \(\d+\))?$/i.test(name);
}

// The name that someone gave the device. It is empty if the device is only called after its ID.
export function givenName({ name }) {
    return isDefaultDeviceName(name) ? '' : name;
}

export function defaultNetworkName(host) {
    return host.slice(0, MAX_NAME_LENGTH);
}
