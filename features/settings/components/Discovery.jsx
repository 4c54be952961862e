import ErrorNotice from '../../../components/ErrorNotice';
import Hint from '../../../components/Hint';
import Notice from '../../../components/Notice';
import PillButton from '../../../components/PillButton';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useNetwork } from '../../../hooks/useNetwork';
import { countOf } from '../../../utils/numbers';
import useDiscovery from '../hooks/useDiscovery';
import { runDiscovery } from '../services/discovery';
import DevicesNotice from './DevicesNotice';

const RUNNING = 'Discovery is running…';

function Result({ total, unreached }) {
    const title = `Reached ${total - unreached.length} of ${countOf(total, 'device')}`;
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
    useAnnouncement(isRunning && RUNNING);

    function start() {
        onStart();
        runDiscovery(network);
    }

    return (
        <>
            <PillButton
                kind="quiet"
                icon="access-point"
                label={isRunning ? RUNNING : 'Run discovery'}
                busy={isRunning}
                disabled={disabled}
                onPress={start}
            />
            {result && <Result {...result} />}
            <ErrorNotice error={error} />
            <Hint>
                Rebuilds the routes between bonded devices. It can take 5 minutes, and nothing can be read or
                switched meanwhile.
            </Hint>
        </>
    );
}
