import { AccessibilityInfo } from 'react-native';
import ConfirmSheet from '../../../components/ConfirmSheet';
import DeviceIdentity from '../../../components/DeviceIdentity';
import OfflineNotice from '../../../components/OfflineNotice';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useAdapters } from '../../../hooks/useApp';
import useChange from '../../../hooks/useChange';
import { useIsConnected, useNetwork } from '../../../hooks/useNetwork';
import { meansUnreachable, unbondDevice } from '../../../services/network/unbond';

export default function UnbondSheet({ device, onClose }) {
    const { haptics } = useAdapters();
    const network = useNetwork();
    const isConnected = useIsConnected();
    const unbond = useChange(async (onChecking, options) => {
        await unbondDevice(network, device.id, { ...options, onChecking });
        haptics.success();
        AccessibilityInfo.announceForAccessibility(`${device.name} unbonded`);
    }, `${device.name} was not unbonded`);

    const question = meansUnreachable(unbond.error)
        ? {
              title: 'Device unreachable',
              text: 'It did not answer. You can remove it without reaching it, but the unit keeps its address until it is reset.',
              confirmLabel: 'Try again',
              alternative: {
                  label: 'Remove locally and from coordinator only',
                  onPress: () => unbond.run({ coordinatorOnly: true }),
              },
          }
        : {
              title: 'Unbond this device?',
              text: 'It leaves the network, and its name and readings are deleted from this phone.',
              confirmLabel: 'Unbond',
              error: unbond.error,
          };
    useAnnouncement(question.title);

    return (
        <ConfirmSheet
            {...question}
            subject={<DeviceIdentity device={device} />}
            busy={unbond.busy}
            isChecking={unbond.isChecking}
            disabled={!isConnected}
            onConfirm={unbond.run}
            onClose={onClose}
        >
            <OfflineNotice text="Unbonding needs the gateway." />
        </ConfirmSheet>
    );
}
