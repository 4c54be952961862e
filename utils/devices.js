import { LAST_ADDRESS } from '../constants/limits';
import { nameKey } from './names';

// One or two digits mean an address or part of a name: nearly every ID would match them too.
const SHORTEST_ID_SEARCH = 3;

export function isBonded(device) {
    return device.address !== null;
}

export function deviceWithId(devices, hwId) {
    return devices.find((device) => device.hwId === hwId);
}

// True until the device has first told us its sensors and outputs.
export function isUnread(device) {
    return device.needsEnumeration && device.sensors.length === 0 && device.outputs.length === 0;
}

// Devices that are no longer bonded come last.
export function byAddress(first, second) {
    const place = (device) => device.address ?? LAST_ADDRESS + 1;
    return place(first) - place(second);
}

// When the device's oldest value was read, so that reading one sensor does not make the rest look fresh.
export function valuesReadAt(device) {
    if (device.sensors.length === 0) return device.lastSeenAt;
    return Math.min(...device.sensors.map((sensor) => sensor.lastReadAt));
}

function matchesAddress(device, query) {
    return /^\d+$/.test(query) && device.address === Number(query);
}

function matchesId(device, query) {
    const digits = query.replace(/^0x/, '').toUpperCase();
    return digits.length >= SHORTEST_ID_SEARCH && device.hwId.includes(digits);
}

// A default name holds the ID, which a short query must not match that way either.
function matchesName(device, query) {
    const name = query.length < SHORTEST_ID_SEARCH ? device.name.replace(device.hwId, '') : device.name;
    return nameKey(name).includes(query);
}

export function searchDevices(devices, text) {
    const query = nameKey(text);
    if (query === '') return devices;
    return devices.filter(
        (device) => matchesAddress(device, query) || matchesId(device, query) || matchesName(device, query),
    );
}
