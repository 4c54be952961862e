import { useNetworkState } from '../../../hooks/useNetwork';
import { deviceWithId } from '../../../utils/devices';

// The present name of the device with `hwId`. One that has been removed goes by its ID.
export default function useDeviceName(hwId) {
    return useNetworkState((state) => deviceWithId(state.devices, hwId)?.name ?? hwId);
}
