import * as fc from 'fast-check';
import { deviceCode } from '../../dev/gateway/units';
import { textRecord, urlRecord } from '../../dev/standIns/nfc';
import { parseDeviceCode, parseTag } from '../../utils/deviceCodes';

const UNIT = { hwId: '0A1B2C3D', key: '00112233445566778899AABBCCDDEEFF' };
const CODE = deviceCode(UNIT);

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1 });
const hex = (length) => fc.stringMatching(new RegExp(`^[0-9a-fA-F]{${length}}$`));
const units = fc.record({ hwId: hex(8), key: hex(32) });
const padding = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n', '\0', '\ufeff') });
const inCapitals = ({ hwId, key }) => ({ hwId: hwId.toUpperCase(), key: key.toUpperCase() });
const recordOf = (header, text) => ({
    tnf: 1,
    type: [84],
    payload: [...Buffer.from(header, 'hex'), ...text],
});

test.each([
    ['a trailing space', `${CODE} `],
    ['CR LF', `${CODE}\r\n`],
    ['lower-case digits', 'MESH;ID:0a1b2c3d;KEY:00112233445566778899aabbccddeeff;'],
])('a code with %s is read', (_, text) => {
    expect(parseDeviceCode(text)).toEqual(UNIT);
});

test.each([
    ['a key of 31 digits', CODE.replace('FF;', 'F;')],
    ['no final semicolon', CODE.slice(0, -1)],
    ['a letter O for a zero', CODE.replace('ID:0', 'ID:O')],
    ['a second code after it', `${CODE}\n${CODE}`],
    ['nothing in it', ''],
])('a code with %s is unrecognised', (_, text) => {
    expect(parseDeviceCode(text)).toBeNull();
});

test('any code is read, in either case and with any padding', () => {
    holds(units, padding, padding, (unit, before, after) => {
        expect(parseDeviceCode(before + deviceCode(unit) + after)).toEqual(inCapitals(unit));
    });
});

test('any code that has lost a character is unrecognised', () => {
    holds(units, fc.nat(CODE.length - 1), (unit, position) => {
        const code = deviceCode(unit);
        expect(parseDeviceCode(code.slice(0, position) + code.slice(position + 1))).toBeNull();
    });
});

test.each([
    ['UTF-16LE', [recordOf('82656efffe', Buffer.from(CODE, 'utf16le'))]],
    ['UTF-16BE', [recordOf('82656e', Buffer.from(CODE, 'utf16le').swap16())]],
    ['UTF-16BE with a byte-order mark', [recordOf('82656efeff', Buffer.from(CODE, 'utf16le').swap16())]],
    ['UTF-8 in en-US', [recordOf('05', Buffer.from(`en-US${CODE}`))]],
    ['a URL record first', [urlRecord('http://localhost/'), textRecord(CODE)]],
    ['another text record first', [textRecord('Batch 14'), textRecord(CODE)]],
])('a tag with %s is read', (_, records) => {
    expect(parseTag(records)).toEqual(UNIT);
});

test('a code in a record that is not text is ignored', () => {
    expect(parseTag([urlRecord(CODE)])).toBeNull();
});

test('any code is read from a tag, in any encoding and language', () => {
    const formats = fc.record({
        encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be'),
        language: fc.stringMatching(/^[a-zA-Z-]{0,63}$/),
    });
    holds(units, formats, (unit, format) => {
        expect(parseTag([textRecord(deviceCode(unit), format)])).toEqual(inCapitals(unit));
    });
});

test('a text record of any other bytes holds no code', () => {
    holds(fc.uint8Array(), (bytes) => {
        expect(parseTag([recordOf('', bytes)])).toBeNull();
    });
});
