import { useEffect, useState } from 'react';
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
    const { adapters, toasts } = useApp();
    const settingKey = `importOfferDismissed:${useNetwork().id}`;
    const isEmpty = useNetworkState((state) => state.devices.length === 0);
    const hasNoNames = useNetworkState(selectHasNoNames);
    const hasRoom = useNetworkState(selectHasRoom);
    // Hidden until the setting has been read, so that a dismissed offer never flashes up.
    const [isDismissed, setIsDismissed] = useState(true);

    useEffect(() => {
        async function loadDismissal() {
            // An empty network is about to be built on this phone, so no other phone has its names.
            if (isEmpty) await adapters.settings.setItem(settingKey, 'true');
            setIsDismissed((await adapters.settings.getItem(settingKey)) !== null);
        }
        loadDismissal().catch(toasts.showBackgroundError);
    }, [adapters, toasts, settingKey, isEmpty]);

    function dismiss() {
        setIsDismissed(true);
        adapters.settings.setItem(settingKey, 'true').catch(toasts.showError);
    }

    return { isOffered: hasNoNames && hasRoom && !isDismissed, dismiss };
}
