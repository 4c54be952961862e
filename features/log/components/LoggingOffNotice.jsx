import Notice from '../../../components/Notice';
import { useApp } from '../../../hooks/useApp';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';

export default function LoggingOffNotice() {
    const { toasts } = useApp();
    const network = useNetwork();
    const isLogging = useNetworkState((state) => state.record.loggingOn);
    if (isLogging) return null;

    const turnOn = () => network.saveRecord({ loggingOn: true }).catch(toasts.showError);
    return (
        <Notice
            title="Logging is off"
            text="Nothing new is recorded."
            actions={[{ label: 'Turn on', onPress: turnOn }]}
        />
    );
}
