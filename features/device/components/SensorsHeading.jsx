import { useRouter } from 'expo-router';
import Hint from '../../../components/Hint';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import SectionHeading from '../../../components/SectionHeading';
import { isBonded, isUnread } from '../../../utils/devices';
import useRead from '../hooks/useRead';

// Heads the sensors, or says why there are none.
export default function SensorsHeading({ device, disabled }) {
    const router = useRouter();
    const read = useRead(device);

    if (isUnread(device)) {
        return (
            isBonded(device) && (
                <Notice
                    title="Not read yet"
                    text="Its sensors and outputs appear once it has answered."
                    actions={[{ label: 'Read', disabled, busy: read.busy, onPress: read.run }]}
                />
            )
        );
    }
    if (device.sensors.length === 0) return <Hint>This device has no sensors.</Hint>;

    return (
        <SectionHeading title="Sensors · last 24 h">
            {device.sensors.length > 1 && (
                <PillButton
                    kind="text"
                    compact
                    icon="swap-vertical"
                    label="Renumber sensors"
                    disabled={disabled}
                    onPress={() => router.navigate(`/device/${device.id}/sensors`)}
                />
            )}
        </SectionHeading>
    );
}
