import EmptyState from '../../../components/EmptyState';
import Halo from '../../../components/Halo';
import { LAST_ADDRESS } from '../../../constants/limits';

export default function NetworkFull() {
    return (
        <EmptyState
            picture={<Halo icon="tray-full" tone="warning" />}
            title="This network is full"
            text={`All ${LAST_ADDRESS} addresses are taken. Unbond a device to make room, or open a dead one and choose Replace device.`}
        />
    );
}
