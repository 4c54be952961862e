import useAction from '../hooks/useAction';
import { useApp } from '../hooks/useApp';
import { exportDeviceList } from '../services/deviceList/exportDeviceList';
import { describeError } from '../services/errorMessages';
import Notice from './Notice';
import PillButton from './PillButton';

// For use in a sheet, which covers toasts, so a failure is shown in place.
export default function ExportDeviceListButton({ networkId }) {
    const app = useApp();
    const { run, busy, error } = useAction(() => exportDeviceList(app, networkId));

    return (
        <>
            {error && (
                <Notice
                    tone="danger"
                    icon="alert-circle-outline"
                    title="The list was not exported"
                    text={describeError(error).text}
                />
            )}
            <PillButton
                kind="tinted"
                compact
                icon="export-variant"
                label="Export device list"
                busy={busy}
                onPress={run}
            />
        </>
    );
}
