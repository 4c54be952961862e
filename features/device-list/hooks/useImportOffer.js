import { useCallback, useEffect } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { selectIsConnected } from '../../../services/network/store';
import { isBonded } from '../../../utils/devices';
import { isDefaultDeviceName } from '../../../utils/names';

const selectHasNoNames = ({ devices }) =>
    devices.some(isBonded) && devices.every((device) => isDefaultDeviceName(device.name));

// Beside Home's offline notice or reading progress, the offer would crowd the devices off a small screen.
const selectHasRoom = (state) => selectIsConnected(state) && !state.importProgress;

// The offer stands until a device has a name, or until it is dismissed for this network.
export default function useImportOffer() {
    const { toasts } = useApp();
    const network = useNetwork();
    const isDismissed = useNetworkState((state) => state.record.importOfferDismissed);
    const isEmpty = useNetworkState((state) => state.devices.length === 0);
    const hasNoNames = useNetworkState(selectHasNoNames);
    const hasRoom = useNetworkState(selectHasRoom);
    const dismiss = useCallback(
        () => network.saveRecord({ importOfferDismissed: true }).catch(toasts.showError),
        [network, toasts],
    );

    useEffect(() => {
        // An empty network is about to be built on this phone, so no other phone has its names.
        if (isEmpty && !isDismissed) dismiss();
    }, [isEmpty, isDismissed, dismiss]);

    return { isOffered: hasNoNames && hasRoom && !isDismissed, dismiss };
}
