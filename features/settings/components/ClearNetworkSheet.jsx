import { useState } from 'react';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ExportDeviceListButton from '../../../components/ExportDeviceListButton';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useChange from '../../../hooks/useChange';
import { useIsConnected, useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import { clearNetwork } from '../services/clearNetwork';

// Both questions share one sheet: on iOS, a sheet that opens while another closes may never appear.
export default function ClearNetworkSheet({ onCleared, onClose }) {
    const network = useNetwork();
    const isConnected = useIsConnected();
    const name = useNetworkState((state) => state.record.name);
    const devices = useNetworkState((state) => countOf(state.devices.filter(isBonded).length, 'device'));
    const [hasAgreedOnce, setHasAgreedOnce] = useState(false);
    const [isUnfinished, setIsUnfinished] = useState(false);

    const clear = useChange(async (onChecking) => {
        setIsUnfinished(false);
        if (await clearNetwork(network, { onChecking })) onCleared();
        else setIsUnfinished(true);
    }, `${name} was not cleared`);

    const question = hasAgreedOnce
        ? {
              title: 'This cannot be undone',
              text: `To rebuild ${name}, you will have to bond every device again, one by one.`,
              confirmLabel: 'Unbond and delete everything',
              cancelFirst: true,
              onConfirm: clear.run,
          }
        : {
              title: 'Clear network?',
              text: `This unbonds ${devices} from ${name}, and deletes all its devices, sensors and readings from this phone.`,
              confirmLabel: 'Continue',
              onConfirm: () => setHasAgreedOnce(true),
          };
    useAnnouncement(question.title);

    return (
        <ConfirmSheet
            {...question}
            busy={clear.busy}
            isChecking={clear.isChecking}
            error={clear.error}
            disabled={!isConnected}
            onClose={onClose}
        >
            {isUnfinished && (
                <Notice tone="danger" title={`The gateway still lists ${devices}`} text="Try again." />
            )}
            <OfflineNotice text="Clearing needs the gateway." />
            <ExportDeviceListButton networkId={network.id} />
        </ConfirmSheet>
    );
}
