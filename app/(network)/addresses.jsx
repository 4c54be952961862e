import DeviceListActions from '../../features/device-list/components/DeviceListActions';
import AddressesScreen from '../../features/renumber/components/AddressesScreen';

export default function AddressesRoute() {
    return <AddressesScreen listActions={<DeviceListActions />} />;
}
