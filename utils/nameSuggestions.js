import { MAX_NAME_LENGTH } from '../constants/limits';
import { cleanName, nameKey, nameKeysOf, nameLength } from './names';

// The 2 of CO2 is not a number to count on.
const LAST_NUMBER = /(?<!\bCO)\d{1,9}(?=(?:\bCO2|\D)*$)/i;

function countOn(name) {
    if (!LAST_NUMBER.test(name)) return `${name} 2`;
    return name.replace(LAST_NUMBER, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'));
}

// "Desk 09" gives "Desk 10", or the first one after it that is free. Empty if there is no such name.
export function nextName(previous, devices) {
    if (cleanName(previous) === '') return '';

    const taken = nameKeysOf(devices);
    let name = countOn(cleanName(previous));
    while (taken.has(nameKey(name))) name = countOn(name);
    return nameLength(name) <= MAX_NAME_LENGTH ? name : '';
}
