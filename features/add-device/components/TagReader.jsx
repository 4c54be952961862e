import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import PillButton from '../../../components/PillButton';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import ThemedText from '../../../components/ThemedText';
import { spacing } from '../../../constants/theme';
import { useAdapters } from '../../../hooks/useApp';
import useCodeReader from '../hooks/useCodeReader';
import useFlow from '../hooks/useFlow';
import { METHODS } from '../utils/methods';
import { readNextTag } from '../utils/readNextTag';
import BondStrip from './BondStrip';
import MethodSwitch from './MethodSwitch';
import NfcDrawing from './NfcDrawing';
import RejectionNotice from './RejectionNotice';
import StepScreen from './StepScreen';

const PROMPT = {
    title: 'Hold your phone to the tag',
    text: 'Look for the NFC mark on the device and keep still until the phone vibrates.',
};

const FAILURES = {
    blank: {
        title: 'This tag is blank',
        text: "It holds no device code. Scan the device's QR code instead.",
    },
    lost: { title: 'The tag moved away', text: 'Keep the phone still against it until the phone vibrates.' },
    unreadable: { title: 'Could not read the tag', text: "Try again, or scan the device's QR code instead." },
    busy: { title: 'The NFC reader is busy', text: 'Wait a moment, then try again.' },
    timeout: {
        title: 'No tag found',
        text: 'Move the back of the phone slowly over the NFC mark. A thick case can be in the way.',
    },
    cancelled: { title: 'Ready when you are', text: 'The NFC reader is paused.' },
};

// Listens for a tag from the moment it is shown, and lets go of the reader when it no longer is.
export default function TagReader() {
    const { haptics, nfc } = useAdapters();
    const { flow } = useFlow();
    const { take, rejection, setRejection } = useCodeReader();
    const [failure, setFailure] = useState(null);
    // Only the read that starts by itself passes over the last tag. After a tap, the user means any tag.
    const [hwIdToSkip, setHwIdToSkip] = useState(flow.lastHwId);
    const isListening = !failure && !rejection;

    const finish = useEffectEvent((result) => {
        if (!result.failure) return take(result.code);
        // The reader times out while a ladder is being moved, and a buzz then would pass for a failed bond.
        if (!['cancelled', 'timeout'].includes(result.failure)) haptics.error();
        return setFailure(result.failure);
    });

    useEffect(() => {
        if (!isListening) return undefined;
        const abandon = new AbortController();
        readNextTag(nfc, hwIdToSkip, abandon.signal).then(
            (result) => abandon.signal.aborted || finish(result),
        );
        return () => abandon.abort();
    }, [isListening, hwIdToSkip, nfc]);

    function listenAgain() {
        setHwIdToSkip(null);
        setFailure(null);
        setRejection(null);
    }

    const action = isListening
        ? { kind: 'quiet', label: 'Cancel', onPress: () => setFailure('cancelled') }
        : {
              icon: METHODS.nfc.icon,
              label: failure === 'cancelled' ? METHODS.nfc.label : METHODS.nfc.again,
              onPress: listenAgain,
          };
    const footer = (
        <>
            <PillButton {...action} />
            <MethodSwitch />
        </>
    );

    return (
        <StepScreen title="Read NFC" footer={footer}>
            <BondStrip />
            {rejection && (
                <RejectionNotice
                    rejection={rejection}
                    advice="Look for another tag on the device, or scan its QR code."
                />
            )}
            <EmptyState
                picture={<NfcDrawing listening={isListening} />}
                {...(isListening ? PROMPT : FAILURES[failure ?? 'cancelled'])}
            >
                {isListening && (
                    <Row gap={spacing.sm} style={styles.waiting}>
                        <Spinner />
                        <ThemedText type="bodyStrong" color="accent">
                            Waiting for a tag
                        </ThemedText>
                    </Row>
                )}
            </EmptyState>
        </StepScreen>
    );
}

const styles = StyleSheet.create({
    waiting: { justifyContent: 'center' },
});
