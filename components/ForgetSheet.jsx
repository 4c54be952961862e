import { AccessibilityInfo } from 'react-native';
import useAction from '../hooks/useAction';
import { useNetwork } from '../hooks/useNetwork';
import { forgetDevices } from '../services/network/unbond';
import { idsOf } from '../utils/ids';
import ConfirmSheet from './ConfirmSheet';

// Asks before removing `devices` that are no longer bonded.
export default function ForgetSheet({ devices, onClose }) {
    const network = useNetwork();
    const { run, busy, error } = useAction(async () => {
        await forgetDevices(network, idsOf(devices));
        AccessibilityInfo.announceForAccessibility('Removed from this phone');
        onClose();
    });
    const isOne = devices.length === 1;

    return (
        <ConfirmSheet
            title={isOne ? `Remove ${devices[0].name}?` : `Remove ${devices.length} devices?`}
            text={`${isOne ? 'Its name' : 'Their names'} and readings are deleted from this phone. Nothing is sent to the gateway.`}
            confirmLabel="Remove from this phone"
            busy={busy}
            error={error}
            onConfirm={run}
            onClose={onClose}
        />
    );
}
