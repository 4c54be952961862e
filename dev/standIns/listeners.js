export function createListeners() {
    const listeners = new Set();
    return {
        add(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        notify: (...values) => [...listeners].forEach((listener) => listener(...values)),
        count: () => listeners.size,
    };
}
