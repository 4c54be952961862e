import { useEffect, useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { isDefaultDeviceName } from '../../../utils/names';

const selectHasNoNames = ({ devices }) =>
    devices.some(isBonded) && devices.every((device) => isDefaultDeviceName(device.name));

// The offer stands until a device has a name, or until the user dismisses it for this network.
export default function useImportOffer() {
    const { adapters, toasts } = useApp();
    const settingKey = `importOfferDismissed:${useNetwork().id}`;
    const hasNoNames = useNetworkState(selectHasNoNames);
    // Hidden until the setting has been read, so that a dismissed offer never flashes up.
    const [isDismissed, setIsDismissed] = useState(true);

    useEffect(() => {
        adapters.settings
            .getItem(settingKey)
            .then((value) => setIsDismissed(value !== null), toasts.showBackgroundError);
    }, [adapters, toasts, settingKey]);

    function dismiss() {
        setIsDismissed(true);
        adapters.settings.setItem(settingKey, 'true').catch(toasts.showError);
    }

    return { isOffered: hasNoNames && !isDismissed, dismiss };
}
