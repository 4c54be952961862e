// Resolves with whether anything at `url` answers, with any status, before `signal` aborts.
export function answersHttp(url, signal) {
    // A redirect is an answer. Following it could lead off the local network.
    return fetch(url, { signal, redirect: 'manual', credentials: 'omit' }).then(
        () => true,
        () => false,
    );
}
