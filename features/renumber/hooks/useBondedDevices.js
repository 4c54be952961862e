import { useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';

export default function useBondedDevices() {
    return useNetworkState((state) => state.devices.filter(isBonded));
}
