import { createListeners } from './listeners.js';

export function createWifi() {
    const listeners = createListeners();

    return {
        onChange: listeners.add,

        listenerCount: listeners.count,
        comeBack: listeners.notify,
    };
}
