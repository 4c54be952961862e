import { AccessibilityInfo } from 'react-native';
import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';
import { formatReading } from '../../../utils/readings';

// Reads one sensor of `device`, or all of it without a `sensorId`. A failure is a toast.
export default function useRead(device, sensorId) {
    const { toasts } = useApp();
    const network = useNetwork();
    return useAction(async () => {
        try {
            await network.readDevice(device.id, { sensorId });
            const sensor = network.findDevice(device.id)?.sensors.find(({ id }) => id === sensorId);
            AccessibilityInfo.announceForAccessibility(
                sensor ? formatReading(sensor) : `${device.name} answered`,
            );
        } catch (error) {
            toasts.showError(error, `Could not read ${device.name}`);
        }
    });
}
