import { createListeners } from './listeners.js';

const ON_LOOPBACK = { isOnWifi: true, address: '127.0.0.200', usesMobileData: false };
const ANSWERING_HOSTS = /^127\.0\.0\.[1-4]$/;

// A Wi-Fi on which the phone's only neighbours are 127.0.0.1 to 127.0.0.4.
export function createWifi() {
    const listeners = createListeners();
    let connection = ON_LOOPBACK;

    return {
        onChange: listeners.add,
        describeConnection: async () => connection,
        // Sends nothing, and leaves the rest to the socket. Without CORS a browser asks another origin
        // only if it may follow redirects, and one of those could lead off this computer.
        answersHttp: async (url) => ANSWERING_HOSTS.test(new URL(url).hostname),

        listenerCount: listeners.count,
        leave({ usesMobileData = false } = {}) {
            connection = { isOnWifi: false, address: null, usesMobileData };
        },
        comeBack() {
            connection = ON_LOOPBACK;
            listeners.notify();
        },
    };
}
