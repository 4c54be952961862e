import Card from '../../../components/Card';
import SensorHistory from './SensorHistory';
import SensorRow from './SensorRow';

export default function SensorCard({ device, sensor, disabled }) {
    return (
        <Card>
            <SensorRow device={device} sensor={sensor} disabled={disabled} />
            <SensorHistory
                sensorKey={sensor.key}
                quantity={sensor.quantity}
                unit={sensor.unit}
                lastReadAt={sensor.lastReadAt}
            />
        </Card>
    );
}
