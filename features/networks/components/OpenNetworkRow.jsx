import { useStore } from 'zustand';
import { selectIsConnected } from '../../../services/network/store';
import { isBonded } from '../../../utils/devices';
import NetworkRow from './NetworkRow';

// The open network keeps changing while the list is shown, so its row follows its `store`.
export default function OpenNetworkRow({ store, ...rowProps }) {
    const record = useStore(store, (state) => state.record);
    const deviceCount = useStore(store, (state) => state.devices.filter(isBonded).length);
    const isConnected = useStore(store, selectIsConnected);

    return <NetworkRow network={{ ...record, deviceCount }} isConnected={isConnected} {...rowProps} />;
}
