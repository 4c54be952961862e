import { useEffect, useRef, useState } from 'react';
import { parseDeviceCode } from '../../../utils/deviceCodes';
import { createScanFilter } from '../utils/scanFilter';
import useCodeReader from './useCodeReader';
import useFlow from './useFlow';

const STUCK_AFTER_SEC = 8;

// Turns the camera's stream of reports into one event for each label.
export default function useLabelScanning(isCameraOn) {
    const { lastHwId } = useFlow().flow;
    const { take, rejection, setRejection } = useCodeReader();
    const [filter] = useState(() => createScanFilter(lastHwId));
    // 'nothing', 'lastLabel' or 'other'. It is null for the first few seconds.
    const [inView, setInView] = useState(null);
    const secondsWithoutLabel = useRef(0);

    useEffect(() => {
        if (!isCameraOn) return undefined;
        const timer = setInterval(() => {
            secondsWithoutLabel.current += 1;
            if (secondsWithoutLabel.current !== STUCK_AFTER_SEC) return;
            setInView('nothing');
            setRejection(null);
        }, 1000);
        return () => clearInterval(timer);
    }, [isCameraOn, setRejection]);

    // On Android `data` has been tidied for display, and `raw` is what the label says.
    function onBarcodeScanned({ raw, data }) {
        const code = parseDeviceCode(raw ?? data);
        secondsWithoutLabel.current = 0;
        setInView(code?.hwId === lastHwId ? 'lastLabel' : 'other');
        if (filter.hasComeIntoView(code)) take(code);
    }

    return {
        rejection,
        isStuck: inView === 'nothing',
        isOnLastLabel: inView === 'lastLabel',
        onCameraReady: filter.noteReaderReady,
        onBarcodeScanned,
    };
}
