import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import KeepAwake from '../../../components/KeepAwake';
import { useAdapters } from '../../../hooks/useApp';
import { useBonds } from '../../../hooks/useBonds';
import { useIsConnected } from '../../../hooks/useNetwork';
import { bondName, isUnderWay } from '../../../services/bonding/bonds';

const OUTCOMES = {
    bonded: { buzz: 'success', spoken: 'is bonded' },
    failed: { buzz: 'error', spoken: 'was not bonded' },
    unconfirmed: { buzz: 'warning', spoken: 'needs to be confirmed' },
};

// On whichever screen the user is: keeps the phone awake while bonds run, and makes each outcome felt.
export default function BondFeedback() {
    const { haptics } = useAdapters();
    const isConnected = useIsConnected();
    const bonds = useBonds();
    const statesBefore = useRef(new Map());

    useEffect(() => {
        // A dropped link fails many bonds at once, and that is one buzz.
        const ended = bonds.find(
            (bond) => !isUnderWay(bond) && statesBefore.current.get(bond.id) !== bond.state,
        );
        statesBefore.current = new Map(bonds.map(({ id, state }) => [id, state]));
        if (!ended) return;

        const { buzz, spoken } = OUTCOMES[ended.state];
        haptics[buzz]();
        AccessibilityInfo.announceForAccessibility(`${bondName(ended)} ${spoken}`);
    }, [bonds, haptics]);

    return isConnected && bonds.some(isUnderWay) && <KeepAwake job="bonding" />;
}
