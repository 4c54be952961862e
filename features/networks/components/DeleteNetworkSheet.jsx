import { AccessibilityInfo } from 'react-native';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ExportDeviceListButton from '../../../components/ExportDeviceListButton';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { removeNetwork } from '../services/savedNetworks';

export default function DeleteNetworkSheet({ network, onDeleted, onClose }) {
    const app = useApp();
    const { run, busy, error } = useAction(async () => {
        await removeNetwork(app, network.id);
        AccessibilityInfo.announceForAccessibility(`${network.name} deleted`);
        onDeleted();
    });

    return (
        <ConfirmSheet
            title={`Delete ${network.name}?`}
            text="Its device names, readings and log are deleted from this phone. Nothing changes on the gateway, so its devices stay bonded."
            confirmLabel="Delete from this phone"
            busy={busy}
            error={error}
            onConfirm={run}
            onClose={onClose}
        >
            <ExportDeviceListButton networkId={network.id} />
        </ConfirmSheet>
    );
}
