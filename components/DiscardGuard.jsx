import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

// Put on a form's screen, it asks before the screen is left while it `hasChanges`.
// `words` are ConfirmSheet's, for a screen that needs to ask in its own way.
export default function DiscardGuard({ hasChanges, ...words }) {
    const [blocked, setBlocked] = useState(null);
    const [isDiscarded, setIsDiscarded] = useState(false);

    usePreventRemove(hasChanges && !isDiscarded, setBlocked);

    function discard() {
        setIsDiscarded(true);
        setBlocked(null);
        blocked.repeat();
    }

    return (
        blocked && (
            <ConfirmSheet
                title="Discard changes?"
                text="Your changes have not been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                {...words}
                onConfirm={discard}
                onClose={() => setBlocked(null)}
            />
        )
    );
}
