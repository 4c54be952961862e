import * as Network from 'expo-network';
import { Platform } from 'react-native';
import { wifi } from '../../../services/phone/wifi';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn(), getNetworkStateAsync: jest.fn() }));

function describeWith(state, ipAddress) {
    Network.getNetworkStateAsync.mockResolvedValue(state);
    Network.getIpAddressAsync.mockResolvedValue(ipAddress);
    return wifi.describeConnection();
}

test('Wi-Fi without internet counts as Wi-Fi', async () => {
    const connection = await describeWith({ type: 'WIFI', isInternetReachable: false }, '192.168.4.2');

    expect(connection).toEqual({ isOnWifi: true, address: '192.168.4.2', usesMobileData: false });
});

test("with mobile data in use, the address is the Wi-Fi's on iOS but the carrier's on Android", async () => {
    const connection = await describeWith({ type: 'CELLULAR' }, '10.8.0.7');

    expect(connection).toMatchObject({
        address: Platform.OS === 'ios' ? '10.8.0.7' : null,
        usesMobileData: true,
    });
});

test('a public address is not offered for searching', async () => {
    expect(await describeWith({ type: 'WIFI' }, '203.0.113.9')).toMatchObject({
        isOnWifi: true,
        address: null,
    });
});

test('a phone with no connection is not on Wi-Fi', async () => {
    expect(await describeWith({ type: 'NONE' }, '0.0.0.0')).toMatchObject({ isOnWifi: false, address: null });
});

test('an address that cannot be read counts as none', async () => {
    Network.getNetworkStateAsync.mockResolvedValue({ type: 'WIFI' });
    Network.getIpAddressAsync.mockRejectedValue(new Error('No network interfaces could be retrieved'));

    expect(await wifi.describeConnection()).toMatchObject({ address: null });
});
