import { useRouter } from 'expo-router';
import DeviceGone from '../../../components/DeviceGone';
import OfflineNotice from '../../../components/OfflineNotice';
import Sheet from '../../../components/Sheet';
import { useBonds } from '../../../hooks/useBonds';
import useGoBack from '../../../hooks/useGoBack';
import { useDevice, useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { suggestNext } from '../../../services/bonding/bonds';
import MethodList from './MethodList';
import NetworkFull from './NetworkFull';

// The choice of method. With `replacesId`, the new unit is to take that device's place.
export default function AddDeviceSheet({ replacesId }) {
    const router = useRouter();
    const goBack = useGoBack();
    const isConnected = useIsConnected();
    const bonds = useBonds();
    const replaced = useDevice(replacesId);
    const networkName = useNetworkState((state) => state.record.name);
    const address = useNetworkState((state) => suggestNext(state.devices, bonds).address);
    if (replacesId && !replaced) return <DeviceGone />;

    const heading = replaced
        ? {
              title: 'Replace device',
              subtitle: `Start with the new unit. ${replaced.name} stays as it is until you confirm.`,
          }
        : {
              title: 'Add device',
              subtitle: address ? `${networkName} · next free address is ${address}` : networkName,
          };

    // The sheet must leave the stack: iOS shows any screen above a modal as one more modal.
    function start(method) {
        router.replace({
            pathname: `/add-device/${method}`,
            params: replaced ? { replaces: replaced.id } : {},
        });
    }

    return (
        <Sheet isRoute {...heading} onClose={goBack}>
            <OfflineNotice text="Devices cannot be added." />
            {address || replaced?.address ? (
                <MethodList disabled={!isConnected} onChoose={start} />
            ) : (
                <NetworkFull />
            )}
        </Sheet>
    );
}
