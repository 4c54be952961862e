import { MAX_NAME_LENGTH } from '../constants/limits';
import { cleanName, defaultDeviceName, isDefaultDeviceName, nameKey, nameLength } from './names';

// The 2 of CO2 is not a number to count on.
const LAST_NUMBER = /(?<!\bCO)\d{1,9}(?=(?:\bCO2|\D)*$)/i;

const keysOf = (devices) => new Set(devices.map((device) => nameKey(device.name)));

export function defaultNameAmong(hwId, devices = []) {
    return defaultDeviceName(hwId, keysOf(devices));
}

// The name that someone gave the device. It is empty if the device is only called after its ID.
export function givenName({ name }) {
    return isDefaultDeviceName(name) ? '' : name;
}

function countOn(name) {
    if (!LAST_NUMBER.test(name)) return `${name} 2`;
    return name.replace(LAST_NUMBER, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
}

// "Desk 09" gives "Desk 10", or the first one after it that is free. Empty if there is no such name.
export function nextName(previous, devices) {
    if (cleanName(previous) === '') return '';

    const taken = keysOf(devices);
    let name = countOn(cleanName(previous));
    while (taken.has(nameKey(name))) name = countOn(name);
    return nameLength(name) <= MAX_NAME_LENGTH ? name : '';
}

// `wanted` itself, or "Hall (2)" if one of `devices` has it.
export function freeName(wanted, devices) {
    const taken = keysOf(devices);
    let name = wanted;
    for (let copy = 2; taken.has(nameKey(name)); copy += 1) {
        const suffix = ` (${copy})`;
        name = [...wanted].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    }
    return name;
}
