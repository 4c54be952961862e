import useAction from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useNetwork } from '../../../hooks/useNetwork';

// Reads one sensor of `device`, or all of it without a `sensorId`. A failure is a toast.
export default function useRead(device, sensorId) {
    const { toasts } = useApp();
    const network = useNetwork();
    return useAction(() =>
        network
            .readDevice(device.id, { sensorId })
            .catch((error) => toasts.showError(error, `Could not read ${device.name}`)),
    );
}
