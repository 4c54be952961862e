import * as fc from 'fast-check';
import { readTypedHost, typedHostProblem } from '../../../features/networks/utils/typedHost';

test.each([
    ['  192.168.1.40 \n', '192.168.1.40', undefined],
    ['192. 168. 1. 40', '192.168.1.40', undefined],
    ['192.168.001.040', '192.168.1.40', undefined],
    ['\u202a192.168.1.40\u202c', '192.168.1.40', undefined],
    ['１９２．１６８．１．４０', '192.168.1.40', undefined],
    ['Maple-GW.Local.', 'maple-gw.local', undefined],
    ['192.168.1.40:', '192.168.1.40', undefined],
    ['192.168.1.40:1500', '192.168.1.40', 1500],
    ['maple : 1500', 'maple', 1500],
    ['ws://192.168.1.40:1500/api', '192.168.1.40', 1500],
    [' WS://Maple/API ', 'maple', undefined],
    ['http://192.168.1.40:1438/', '192.168.1.40', 1438],
])('%j is understood', (text, host, port) => {
    expect(typedHostProblem(text)).toBeNull();
    expect(readTypedHost(text)).toMatchObject({ host, port });
});

test.each([
    ['', "Enter the gateway's host"],
    ['ws://', "Enter the gateway's host"],
    ['192.168.1', 'four numbers'],
    ['192.168.1.', 'four numbers'],
    ['192.168..40', 'four numbers'],
    ['192.168.1.40.1438', 'four numbers'],
    ['256.1.1.1', 'up to 255'],
    ['192,168,1,40', 'dots, not commas'],
    ['192.168.l.40', 'only digits and dots'],
    ['192.168.1.4o', 'only digits and dots'],
    ['fe80::1', 'IPv6'],
    ['ws://[::1]:1438/api', 'IPv6'],
    ['192.168.1.40:0', '1 to 65535'],
    ['192.168.1.40:65536', '1 to 65535'],
    ['192.168.1.40:api', '1 to 65535'],
    ['wss://maple', 'not wss://'],
    ['my gateway', 'no spaces'],
    ['admin@maple', 'only a to z'],
    ['küche.local', 'only a to z'],
    ['maple..local', 'out of place'],
    ['-maple', 'out of place'],
    ['a'.repeat(64), 'too long'],
])('%j is refused with its cause', (text, cause) => {
    expect(typedHostProblem(text)).toContain(cause);
});

test('a URL reads every accepted host as that same host', () => {
    const piece = fc.constantFrom(...'.:/-_@ %[#?\\aZé01', 'ws://', '0x', '255', '256', '10.0.0.', 'local');
    const accepted = fc.string({ unit: piece, maxLength: 6 }).filter((text) => !typedHostProblem(text));

    fc.assert(
        fc.property(accepted, (text) => {
            const { host, port = 1438 } = readTypedHost(text);
            expect(new URL(`ws://${host}:${port}/api`).hostname).toBe(host);
        }),
        { seed: 1, numRuns: 1000 },
    );
});
