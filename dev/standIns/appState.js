import { createListeners } from './listeners.js';

export function createAppState() {
    const listeners = createListeners();
    let state = 'active';

    return {
        isInFront: () => state !== 'background',
        onActive: listeners.add,

        listenerCount: listeners.count,
        // 'active', 'inactive' or 'background'
        change(next) {
            state = next;
            if (state === 'active') listeners.notify();
        },
    };
}
