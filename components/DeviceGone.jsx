import { useRouter } from 'expo-router';
import EmptyState from './EmptyState';
import Halo from './Halo';
import PillButton from './PillButton';
import Screen from './Screen';

// Stands in for any screen whose device has been removed.
export default function DeviceGone() {
    const router = useRouter();
    return (
        <Screen footer={<PillButton label="Back to Home" onPress={() => router.dismissTo('/home')} />}>
            <EmptyState
                picture={<Halo icon="link-variant-off" tone="warning" />}
                title="Device not found"
                text="It is no longer in this network."
            />
        </Screen>
    );
}
