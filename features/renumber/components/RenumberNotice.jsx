import { useRouter } from 'expo-router';
import Notice from '../../../components/Notice';
import { useIsConnected, useNetworkState } from '../../../hooks/useNetwork';
import { isBonded } from '../../../utils/devices';
import { countOf } from '../../../utils/numbers';
import { useRenumberingState, useUnfinished } from '../hooks/useRenumbering';
import useUnfinishedChoices from '../hooks/useUnfinishedChoices';
import { selectIsRunning } from '../services/renumbering';
import { unmetTargets } from '../utils/planner';

function Unfinished({ unfinished }) {
    const isConnected = useIsConnected();
    const { resume, putBack, leaveAsIs } = useUnfinishedChoices(unfinished);
    const toMove = useNetworkState(
        (state) => unmetTargets(state.devices.filter(isBonded), unfinished).length,
    );
    if (toMove === 0) return null;

    const left = `${countOf(toMove, 'device has', 'devices have')} yet to move.`;
    return (
        <Notice
            icon="pause-circle-outline"
            title="Renumbering is unfinished"
            text={isConnected ? left : `${left} Choose when the gateway is back.`}
            actions={[{ ...resume, kind: 'tinted' }, putBack, leaveAsIs]}
        />
    );
}

// Draws nothing unless a renumbering has started and not finished.
export default function RenumberNotice() {
    const router = useRouter();
    const isRunning = useRenumberingState(selectIsRunning);
    const unfinished = useUnfinished();

    if (isRunning) {
        const show = { label: 'Show progress', onPress: () => router.navigate('/plan') };
        return <Notice tone="accent" title="Renumbering is under way" actions={[show]} />;
    }
    return unfinished.length > 0 && <Unfinished unfinished={unfinished} />;
}
