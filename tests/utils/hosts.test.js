import { hostProblem, isPrivateAddress, neighboursOf, portProblem } from '../../utils/hosts';

test.each(['192.168.1.40', 'maple-gw.local', 'localhost', '3com', 'gw.3rd-floor.example'])(
    '%s is a host',
    (host) => {
        expect(hostProblem(host)).toBeNull();
    },
);

test('an address with a padded number is refused, as a URL would read it as octal', () => {
    expect(hostProblem('192.168.1.040')).toBe('Leave out the zeros in front of a number');
});

test.each([1, 1438, 65535])('%d is a port', (port) => {
    expect(portProblem(port)).toBeNull();
});

test.each([0, 65536, -1, 1.5, NaN])('%d is not a port', (port) => {
    expect(portProblem(port)).toBe('Ports go from 1 to 65535');
});

test.each([
    ['10.20.0.12', true],
    ['172.16.0.1', true],
    ['172.31.9.9', true],
    ['192.168.1.40', true],
    ['172.32.0.1', false],
    ['100.64.0.1', false],
    ['169.254.3.4', false],
    ['0.0.0.0', false],
])('whether %s is private: %s', (address, isPrivate) => {
    expect(isPrivateAddress(address)).toBe(isPrivate);
});

test("an address's neighbours are the other hosts of its /24", () => {
    const neighbours = neighboursOf('192.168.1.2');

    expect(neighbours).toHaveLength(253);
    expect([...neighbours.slice(0, 2), neighbours.at(-1)]).toEqual([
        '192.168.1.1',
        '192.168.1.3',
        '192.168.1.254',
    ]);
});
