import { useEffect } from 'react';
import { useAdapters } from '../hooks/useApp';
import useHasJustAppeared from '../hooks/useHasJustAppeared';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';
import PillButton from './PillButton';
import Sheet from './Sheet';
import ThemedText from './ThemedText';

// Asks before something destructive.
//
//   subject      what is about to be changed; it comes first, so that it is in sight on a small phone
//   error        why the last try failed
//   isChecking   the change was sent, and the gateway is being asked what became of it
//   alternative  the props of a second destructive button; it comes above, clear of a repeated tap
//   cancelFirst  for a second question, so that a double tap cannot answer both
export default function ConfirmSheet({
    title,
    subject,
    text,
    confirmLabel,
    cancelLabel = 'Cancel',
    cancelFirst,
    alternative,
    busy,
    isChecking,
    disabled,
    error,
    onConfirm,
    onClose,
    children,
}) {
    const { haptics } = useAdapters();
    // On its way up, the confirming button passes under the thumb that opened the sheet.
    const isOpening = useHasJustAppeared();
    useEffect(() => {
        haptics.warning();
    }, [haptics]);

    const cancel = <PillButton kind="quiet" label={cancelLabel} disabled={busy} onPress={() => onClose()} />;
    const buttons = (
        <>
            {alternative && <PillButton kind="destructive" compact disabled={disabled} {...alternative} />}
            {cancelFirst && cancel}
            <PillButton
                kind="destructive"
                label={isChecking ? 'Checking…' : confirmLabel}
                busy={busy}
                disabled={disabled || isOpening}
                onPress={() => onConfirm()}
            />
            {!cancelFirst && cancel}
        </>
    );

    return (
        <Sheet title={title} footer={buttons} onClose={onClose}>
            <ErrorNotice error={error} />
            {isChecking && (
                <Notice
                    title="No reply yet"
                    text="Hopwise is asking the gateway what happened. Nothing is sent twice."
                />
            )}
            {subject}
            <ThemedText color="inkSoft">{text}</ThemedText>
            {children}
        </Sheet>
    );
}
