import { Buffer } from 'buffer';

// Printers and tag writers pad the code with NULs or white space, which includes the byte-order mark.
const DEVICE_CODE = /^[\s\0]*MESH;ID:([0-9A-Fa-f]{8});KEY:([0-9A-Fa-f]{32});[\s\0]*$/;

const WELL_KNOWN_RECORD = 1;
const TEXT_RECORD_TYPE = 'T';
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

// Returns { hwId, key }, or null if `text` is not a device code.
export function parseDeviceCode(text) {
    const match = DEVICE_CODE.exec(text);
    return match && { hwId: match[1].toUpperCase(), key: match[2].toUpperCase() };
}

function isTextRecord({ tnf, type }) {
    return tnf === WELL_KNOWN_RECORD && Buffer.from(type).toString() === TEXT_RECORD_TYPE;
}

// The NFC library has a decoder, but it garbles UTF-16.
function textOf({ payload }) {
    const [header] = payload;
    const bytes = payload.slice(1 + (header & LANGUAGE_LENGTH_MASK));
    if (!(header & UTF16_FLAG)) return Buffer.from(bytes).toString('utf8');

    const pairs = Buffer.from(bytes.slice(0, bytes.length - (bytes.length % 2)));
    const isLittleEndian = pairs[0] === 0xff && pairs[1] === 0xfe;
    return (isLittleEndian ? pairs : pairs.swap16()).toString('utf16le');
}

// The first device code among a tag's NDEF records, or null.
export function parseTag(records) {
    return records.filter(isTextRecord).map(textOf).map(parseDeviceCode).find(Boolean) ?? null;
}
