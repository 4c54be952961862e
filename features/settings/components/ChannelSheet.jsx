import ConfirmSheet from '../../../components/ConfirmSheet';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import DeviceNames from './DeviceNames';

export default function ChannelSheet({ rfChannel, onConfirm, onClose }) {
    const isConnected = useIsConnected();
    const offline = useNetworkState((state) =>
        state.devices.filter((device) => isBonded(device) && !device.online),
    );

    return (
        <ConfirmSheet
            title={`Change to channel\u00a0${rfChannel}?`}
            text="A device that does not hear the change stays on the old channel, where it cannot be reached."
            confirmLabel="Change channel"
            disabled={!isConnected}
            onConfirm={onConfirm}
            onClose={onClose}
        >
            <OfflineNotice text="Changing the channel needs the gateway." />
            {offline.length > 0 && (
                <>
                    <Notice
                        icon="alert-outline"
                        title={`${countOf(offline.length, 'offline device')} may be left behind`}
                    />
                    <DeviceNames devices={offline} />
                </>
            )}
        </ConfirmSheet>
    );
}
