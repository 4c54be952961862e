import { searchDevices, valuesReadAt } from '../../utils/devices';

const DEVICES = [
    { address: 2, hwId: '0A1B2C3D', name: 'Küche' },
    { address: 12, hwId: '77AA2200', name: 'Device 77AA2200' },
    { address: 30, hwId: '90AB4417', name: 'Room 2' },
];

test.each([
    ['', [2, 12, 30]],
    [' KÜCH ', [2]],
    ['12', [12]],
    ['2', [2, 30]],
    ['1b2c', [2]],
    ['0x90ab4417', [30]],
    ['cellar', []],
])('searching for "%s" finds the addresses %j', (text, addresses) => {
    expect(searchDevices(DEVICES, text).map((device) => device.address)).toEqual(addresses);
});

test("a device's values are as old as the oldest of them", () => {
    expect(valuesReadAt({ lastSeenAt: 900, sensors: [{ lastReadAt: 900 }, { lastReadAt: 100 }] })).toBe(100);
});
