import Card from '../../../components/Card';
import DeviceIdentity from '../../../components/DeviceIdentity';
import Divider from '../../../components/Divider';
import ThemedText from '../../../components/ThemedText';
import { isBonded } from '../../../utils/devices';

// What replacing `device` will do.
export default function ReplacementCard({ device }) {
    return (
        <Card>
            <ThemedText type="overline" color="inkMuted">
                Takes the place of
            </ThemedText>
            <DeviceIdentity device={device} />
            <Divider />
            <ThemedText type="note" color="inkSoft">
                {isBonded(device) &&
                    'The old unit is unbonded first, from the coordinator only if it does not answer. '}
                Once the new unit has bonded it takes the name. The old one stays on this phone with its
                readings.
            </ThemedText>
        </Card>
    );
}
