import { useRouter } from 'expo-router';
import Notice from '../../../components/Notice';
import { useBonds } from '../../../hooks/useBonds';
import { useDeviceWithId } from '../../../hooks/useNetwork';
import { bondName, isUnderWay } from '../../../services/bonding/bonds';
import { isBonded } from '../../../utils/devices';

// For a device that is bonded in this network, or is in the queue.
export default function AlreadyAddedNotice({ hwId }) {
    const router = useRouter();
    const device = useDeviceWithId(hwId);
    const bond = useBonds().find((candidate) => candidate.hwId === hwId && isUnderWay(candidate));

    if (device && isBonded(device)) {
        return (
            <Notice
                icon="check-circle-outline"
                title={`Already added as ${device.name}, address ${device.address}`}
                actions={[{ label: 'Open device', onPress: () => router.push(`/device/${device.id}`) }]}
            />
        );
    }
    if (!bond) return null;
    return (
        <Notice
            icon="clock-outline"
            title={`Already being added as ${bondName(bond)}, address ${bond.address}`}
        />
    );
}
