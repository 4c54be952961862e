import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../../hooks/useApp';
import { indexByHwId } from '../utils/planner';
import { useRenumbering } from './useRenumbering';

// Which of `devices` are ticked, in the order that they were. It goes by hwId, so a tick follows its device.
export default function useSelection(devices) {
    const { haptics } = useAdapters();
    const { store } = useRenumbering();
    const [hwIds, setHwIds] = useState([]);

    // A selection has done its job once a plan starts. Until then it survives a look at the preview.
    useEffect(
        () => store.subscribe((state, before) => state.run?.draft !== before.run?.draft && setHwIds([])),
        [store],
    );

    const toggle = useCallback(
        (hwId) => {
            haptics.selection();
            setHwIds((ticked) =>
                ticked.includes(hwId) ? ticked.filter((other) => other !== hwId) : [...ticked, hwId],
            );
        },
        [haptics],
    );

    const deviceWith = indexByHwId(devices);
    return {
        selected: hwIds.map((hwId) => deviceWith.get(hwId)).filter(Boolean),
        toggle,
        add: (more) => setHwIds([...new Set([...hwIds, ...more.map((device) => device.hwId)])]),
        clear: () => setHwIds([]),
    };
}
