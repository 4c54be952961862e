import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import ConfirmSheet from '../../../components/ConfirmSheet';

// Asks before the screen is left with `hasUnsavedText`.
export default function DiscardGuard({ hasUnsavedText }) {
    const [leaving, setLeaving] = useState(null);
    const [isDiscarded, setIsDiscarded] = useState(false);
    usePreventRemove(hasUnsavedText && !isDiscarded, setLeaving);
    if (!leaving || isDiscarded) return null;

    function discard() {
        setIsDiscarded(true);
        leaving.repeat();
    }

    return (
        <ConfirmSheet
            title="Discard what you typed?"
            text="It has not been saved."
            confirmLabel="Discard"
            onConfirm={discard}
            onClose={() => setLeaving(null)}
        />
    );
}
