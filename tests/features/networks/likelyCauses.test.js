import { whyMissing, whyOutOfReach } from '../../../features/networks/utils/likelyCauses';
import { whyNothingFound } from '../../../features/networks/utils/searchMessages';

const ON_WIFI = { isOnWifi: true, address: '192.168.8.20', usesMobileData: false };

const questions = (host, connection) => whyOutOfReach(host, connection).map((cause) => cause.question);

test('a gateway on another subnet gets both subnets named', () => {
    expect(whyOutOfReach('192.168.1.40', ON_WIFI)[0].advice).toBe(
        "This phone is on 192.168.8.x, but the gateway's address is on 192.168.1.x.",
    );
});

test.each(['192.168.8.40', 'maple.local'])('the subnet is not blamed for %s', (host) => {
    expect(whyOutOfReach(host, ON_WIFI)[0].advice).not.toContain('192.168');
});

test('off Wi-Fi, that is the first thing to check', () => {
    expect(questions('192.168.1.40', { isOnWifi: false, address: null })[0]).toBe('Wi-Fi on?');
});

test('mobile data is named only while the phone is using it', () => {
    expect(questions('192.168.8.40', { ...ON_WIFI, usesMobileData: true })).toContain('Mobile data off?');
    expect(questions('192.168.8.40', ON_WIFI)).not.toContain('Mobile data off?');
});

test('a host name is doubted, but an IP address is not', () => {
    expect(questions('maple.local', ON_WIFI)).toContain('Host name right?');
    expect(questions('192.168.8.40', ON_WIFI)).not.toContain('Host name right?');
});

test('the permission is not doubted once other gateways have answered', () => {
    const causes = whyMissing('192.168.8.40', { connection: ON_WIFI, gateways: [{ host: '192.168.8.57' }] });

    expect(causes.map((cause) => cause.question)).toEqual(['Same Wi-Fi?', 'Gateway switched on?']);
});

test('a Wi-Fi with no private address is not mistaken for no Wi-Fi', () => {
    const search = { phase: 'impossible', connection: { ...ON_WIFI, address: null } };

    expect(whyNothingFound(search).title).toBe('This Wi-Fi cannot be searched');
});
