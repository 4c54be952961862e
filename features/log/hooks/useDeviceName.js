import { useNetworkState } from '../../../hooks/useNetwork';

// The present name of the device with `hwId`. One that has been removed goes by its ID.
export default function useDeviceName(hwId) {
    return useNetworkState((state) => state.devices.find((device) => device.hwId === hwId)?.name ?? hwId);
}
