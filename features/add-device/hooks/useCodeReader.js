import { useState } from 'react';
import { useAdapters } from '../../../hooks/useApp';
import { useBondQueue } from '../../../hooks/useBonds';
import { useNetwork } from '../../../hooks/useNetwork';
import { isUnderWay } from '../../../services/bonding/bonds';
import { bondedDeviceWithId } from '../../../services/bonding/sendBond';
import useFlow from './useFlow';

// What every method does with a parsed code, or with the null that stands for anything else.
// A new device goes on to Confirm. Otherwise `rejection` is { hwId } for one that is already here, or {}.
export default function useCodeReader() {
    const { haptics } = useAdapters();
    const network = useNetwork();
    const queue = useBondQueue();
    const { dispatch } = useFlow();
    const [rejection, setRejection] = useState(null);

    function isHere(hwId) {
        const isQueued = queue.store.getState().bonds.some((bond) => bond.hwId === hwId && isUnderWay(bond));
        return isQueued || Boolean(bondedDeviceWithId(network, hwId));
    }

    function take(code) {
        if (!code) {
            haptics.error();
            setRejection({});
        } else if (isHere(code.hwId)) {
            haptics.warning();
            setRejection({ hwId: code.hwId });
        } else {
            haptics.medium();
            dispatch({ type: 'codeRead', code });
        }
    }

    return { take, rejection, setRejection };
}
