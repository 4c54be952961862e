import useAction from '../hooks/useAction';
import { useApp } from '../hooks/useApp';
import { exportDeviceList } from '../services/deviceList/exportDeviceList';
import { describeError } from '../services/errorMessages';
import PillButton from './PillButton';
import ProblemNotice from './ProblemNotice';

// For use in a sheet, which covers toasts, so a failure is shown in place.
export default function ExportDeviceListButton({ networkId }) {
    const app = useApp();
    const { run, busy, error } = useAction(() => exportDeviceList(app, networkId));

    return (
        <>
            <ProblemNotice
                problem={error && { ...describeError(error), title: 'The list was not exported' }}
            />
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
