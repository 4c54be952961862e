import { addressProblem, ALL_ADDRESSES, nextFreeAddress } from '../../utils/addresses';

const devicesAt = (addresses) => addresses.map((address) => ({ address, name: `Room ${address}` }));

test.each([1, 239])('%i can be given to a device', (address) => {
    expect(addressProblem(address, devicesAt([2]))).toBeNull();
});

test.each([
    [0, 'is the coordinator'],
    [-1, 'from 1 to 239'],
    [240, 'from 1 to 239'],
    [1.5, 'whole number'],
    [NaN, 'whole number'],
    [2, 'Address 2 is used by Room 2'],
])('%d is refused with the reason', (address, reason) => {
    expect(addressProblem(address, devicesAt([2]))).toContain(reason);
});

test('the next free address skips those that are used', () => {
    expect(nextFreeAddress(devicesAt([5, 6]), 4)).toBe(7);
});

test('the next free address starts again from the bottom after 239', () => {
    expect(nextFreeAddress(devicesAt([1, 239]), 238)).toBe(2);
});

test('a full network has no next free address', () => {
    expect(nextFreeAddress(devicesAt(ALL_ADDRESSES))).toBeNull();
});
