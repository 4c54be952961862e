import { Redirect, Stack } from 'expo-router';
import { stackOptions } from '../../constants/navigation';
import { useOpenNetwork } from '../../hooks/useApp';
import { NetworkContext } from '../../hooks/useNetwork';

// Every route in this folder belongs to the open network.
export default function NetworkLayout() {
    const network = useOpenNetwork();
    if (!network) return <Redirect href="/networks" />;

    return (
        <NetworkContext key={network.id} value={network}>
            <Stack screenOptions={stackOptions} />
        </NetworkContext>
    );
}
