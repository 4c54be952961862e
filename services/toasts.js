import { createStore } from 'zustand/vanilla';
import { describeError } from './errorMessages';

// Holds the one toast that is showing.
export function createToasts(haptics) {
    const store = createStore(() => ({ toast: null }));

    return {
        store,
        hide: () => store.setState({ toast: null }),

        // For something that the user did. `title` says what did not work, and the error says why.
        showError(error, title = describeError(error).title) {
            haptics.error();
            store.setState({ toast: { title, text: describeError(error).text } });
        },

        // Work that the user did not ask for never vibrates.
        showBackgroundError: (error) => store.setState({ toast: describeError(error) }),
    };
}
