import ConfirmSheet from '../../../components/ConfirmSheet';
import useAction from '../../../hooks/useAction';
import { useNetwork } from '../../../hooks/useNetwork';
import { clearLog } from '../services/clearLog';

export default function ClearLogSheet({ onCleared, onClose }) {
    const network = useNetwork();
    const { run, busy, error } = useAction(async () => {
        await clearLog(network);
        onCleared();
        onClose();
    });

    return (
        <ConfirmSheet
            title="Clear log?"
            text="Every entry of this network is deleted, including any that the filters hide."
            confirmLabel="Delete all entries"
            busy={busy}
            error={error}
            onConfirm={run}
            onClose={onClose}
        />
    );
}
