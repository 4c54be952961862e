import { useRouter } from 'expo-router';
import PillButton from '../../../components/PillButton';
import { useIsConnected } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';

// A replacement that fails half way leaves the old unit unbonded, so such a device can be replaced too.
export default function DeviceActions({ device, onUnbond }) {
    const router = useRouter();
    const disabled = !useIsConnected();

    return (
        <>
            <PillButton
                kind="quiet"
                icon="swap-horizontal"
                label="Replace device"
                disabled={disabled}
                onPress={() => router.navigate({ pathname: '/add-device', params: { replaces: device.id } })}
            />
            {isBonded(device) && (
                <PillButton
                    kind="destructive"
                    icon="link-variant-off"
                    label="Unbond device"
                    disabled={disabled}
                    onPress={onUnbond}
                />
            )}
        </>
    );
}
