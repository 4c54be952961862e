import { createStore } from 'zustand/vanilla';
import { steadyNow } from '../utils/steadyNow';
import { describeError } from './errorMessages';

const REPEAT_AFTER_MS = 5 * 60_000;

// Holds the one toast that is showing.
export function createToasts(haptics) {
    const store = createStore(() => ({ toast: null }));
    const lastShownAt = new Map();

    return {
        store,
        hide: () => store.setState({ toast: null }),

        // For something that the user did. `title` says what did not work, and the error says why.
        showError(error, title = describeError(error).title) {
            haptics.error();
            store.setState({ toast: { title, text: describeError(error).text } });
        },

        // Work that the user did not ask for never vibrates. On a full disk it fails twice a second, so
        // the same fault is not shown again for a while.
        showBackgroundError(error) {
            const { title, text } = describeError(error);
            if (lastShownAt.has(title) && steadyNow() - lastShownAt.get(title) < REPEAT_AFTER_MS) return;
            lastShownAt.set(title, steadyNow());
            store.setState({ toast: { title, text } });
        },
    };
}
