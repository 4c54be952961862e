import DeviceGone from '../../../components/DeviceGone';
import { useDevice } from '../../../hooks/useNetwork';
import RenameForm from './RenameForm';

export default function RenameScreen({ deviceId }) {
    const device = useDevice(deviceId);
    return device ? <RenameForm device={device} /> : <DeviceGone />;
}
