import { useEffect } from 'react';
import { useAdapters } from '../hooks/useApp';
import ErrorNotice from './ErrorNotice';
import PillButton from './PillButton';
import Sheet from './Sheet';
import ThemedText from './ThemedText';

// Asks before something destructive. `error` is why the last try failed.
export default function ConfirmSheet({
    title,
    text,
    confirmLabel,
    busy,
    disabled,
    error,
    onConfirm,
    onClose,
    children,
}) {
    const { haptics } = useAdapters();
    useEffect(() => {
        haptics.warning();
    }, [haptics]);

    const buttons = (
        <>
            <PillButton
                kind="destructive"
                label={confirmLabel}
                busy={busy}
                disabled={disabled}
                onPress={() => onConfirm()}
            />
            <PillButton kind="quiet" label="Cancel" disabled={busy} onPress={() => onClose()} />
        </>
    );

    return (
        <Sheet title={title} footer={buttons} onClose={onClose}>
            <ErrorNotice error={error} />
            <ThemedText color="inkSoft">{text}</ThemedText>
            {children}
        </Sheet>
    );
}
