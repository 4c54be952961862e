import {
    cleanName,
    defaultDeviceName,
    freeName,
    givenName,
    isDefaultDeviceName,
    nameKey,
    nameProblem,
} from '../../utils/names';

test.each([
    ['Hall', ' hall '],
    ['Küche', 'KÜCHE'],
    ['Küche', 'Ku\u0308che'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Room 1', 'room\u00a0 1'],
])('"%s" and "%s" are the same name', (first, second) => {
    expect(nameKey(first)).toBe(nameKey(second));
});

test('a name is kept on one line', () => {
    expect(cleanName(' Plant\r\nroom\t')).toBe('Plant room');
});

test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'A name has at most 40 characters'],
    ['HALL', 'Hall is already the name of address 7'],
    ['loft', 'Loft is the name of a device that is no longer bonded'],
    ['🌡'.repeat(40), null],
])('the problem with the name "%s" is: %s', (name, problem) => {
    expect(
        nameProblem(name, [
            { name: 'Hall', address: 7 },
            { name: 'Loft', address: null },
        ]),
    ).toBe(problem);
});

test.each([
    [defaultDeviceName('0A1B2C3D', new Set()), true],
    [defaultDeviceName('0A1B2C3D', new Set(['device 0a1b2c3d'])), true],
    ['Device 12', false],
    ['Device 0A1B2C3D by the door', false],
])('whether "%s" is a default name: %s', (name, isDefault) => {
    expect(isDefaultDeviceName(name)).toBe(isDefault);
});

test('a numbered copy of a long name still fits', () => {
    const name = 'x'.repeat(40);

    expect(freeName(name, new Set([name]))).toBe(`${'x'.repeat(36)} (2)`);
});

test('a default name is not one that anyone gave', () => {
    expect(givenName({ name: 'Device 0A1B2C3D' })).toBe('');
});
