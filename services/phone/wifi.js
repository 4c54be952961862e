import { addNetworkStateListener } from 'expo-network';

export const wifi = {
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
