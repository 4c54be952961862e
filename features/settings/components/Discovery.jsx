import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useNetwork, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import useDiscovery from '../hooks/useDiscovery';
import { runDiscovery } from '../services/discovery';
import DevicesNotice from './DevicesNotice';

const RUNNING = 'Discovery is running…';

const stillBonded = (state, ids) =>
    state.devices.filter((device) => isBonded(device) && ids.includes(device.id));

// Devices may have been renamed, renumbered or unbonded since, so they are shown as they are now.
function Result({ reachedIds, unreachedIds }) {
    const reachedCount = useNetworkState((state) => stillBonded(state, reachedIds).length);
    const unreached = useNetworkState((state) => stillBonded(state, unreachedIds));
    const total = reachedCount + unreached.length;
    if (total === 0) return null;

    const title = `Reached ${reachedCount} of ${countOf(total, 'device')}`;
    if (unreached.length === 0) return <Notice tone="live" icon="check" title={title} />;

    return (
        <DevicesNotice
            title={title}
            advice="Check the power and range of each device below, then run discovery again."
            devices={unreached}
        />
    );
}

export default function Discovery({ disabled, onStart }) {
    const network = useNetwork();
    const { isRunning, result, error } = useDiscovery();
    const hasDevices = useNetworkState((state) => state.devices.some(isBonded));
    useAnnouncement(isRunning && RUNNING);

    function start() {
        onStart();
        runDiscovery(network);
    }

    return (
        <>
            {/* The outcome appears where the button was, as what is below may be off the screen. */}
            {result && <Result {...result} />}
            <ErrorNotice error={error} />
            <PillButton
                kind="quiet"
                icon="access-point"
                label={isRunning ? RUNNING : 'Run discovery'}
                busy={isRunning}
                disabled={disabled || !hasDevices}
                onPress={start}
            />
            <Hint>
                Rebuilds the routes between bonded devices. It can take 5 minutes, and nothing can be read or
                switched meanwhile.
            </Hint>
        </>
    );
}
