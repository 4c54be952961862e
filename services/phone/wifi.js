import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { isPrivateAddress } from '../../utils/hosts';
import { answersHttp } from './answersHttp';

const LOCAL_TYPES = ['WIFI', 'ETHERNET'];
const NO_ADDRESS = '0.0.0.0';

export const wifi = {
    answersHttp,

    // `address` is the phone's own on a private network, or null. Having internet plays no part.
    async describeConnection() {
        const [{ type }, ipAddress] = await Promise.all([
            getNetworkStateAsync(),
            getIpAddressAsync().catch(() => NO_ADDRESS),
        ]);
        // `type` is that of the default route. Android gives that route's address, which may be a
        // carrier's 10.x, while iOS gives the Wi-Fi's whichever route is in use.
        const isLocalRoute = LOCAL_TYPES.includes(type);
        const hasLocalAddress = (isLocalRoute || Platform.OS === 'ios') && isPrivateAddress(ipAddress);
        return {
            isOnWifi: isLocalRoute || hasLocalAddress,
            address: hasLocalAddress ? ipAddress : null,
            usesMobileData: type === 'CELLULAR',
        };
    },

    // Calls `listener` when the phone gets onto a network of another kind. Android repeats equal states.
    onChange(listener) {
        let lastType;
        const subscription = addNetworkStateListener(({ type, isConnected }) => {
            const hasChanged = type !== lastType;
            lastType = type;
            if (hasChanged && isConnected) listener();
        });
        return () => subscription.remove();
    },
};
