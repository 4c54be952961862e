import { useRouter } from 'expo-router';
import PillButton from '../../../components/PillButton';

export default function DeviceActions({ device, disabled, onUnbond }) {
    const router = useRouter();

    return (
        <>
            <PillButton
                kind="quiet"
                icon="swap-horizontal"
                label="Replace device"
                disabled={disabled}
                onPress={() => router.navigate({ pathname: '/add-device', params: { replaces: device.id } })}
            />
            <PillButton
                kind="destructive"
                icon="link-variant-off"
                label="Unbond device"
                disabled={disabled}
                onPress={onUnbond}
            />
        </>
    );
}
