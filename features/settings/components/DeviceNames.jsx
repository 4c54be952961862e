import Card from '../../../components/Card';
import FactRow from '../../../components/FactRow';

export default function DeviceNames({ devices }) {
    return (
        <Card>
            {devices.map((device) => (
                <FactRow key={device.id} label={`Address ${device.address}`} value={device.name} />
            ))}
        </Card>
    );
}
