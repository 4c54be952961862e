import { useIsFocused } from 'expo-router';
import { useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { selectIsRunning } from '../services/renumbering';
import { useRenumberingState } from './useRenumbering';

// The bonded devices. While a running plan covers the screen they stay as they were, or each of its steps
// would redraw a list that nobody can see.
export default function useListedDevices() {
    const isCovered = !useIsFocused();
    const held = useRenumberingState((state) =>
        isCovered && selectIsRunning(state) ? state.run.devicesAtStart : null,
    );
    return useNetworkState((state) => held ?? state.devices.filter(isBonded));
}
