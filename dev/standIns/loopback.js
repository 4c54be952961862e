// Tests, benchmarks and the preview connect only to this computer.

export function isLoopback(url) {
    return /^(localhost|127(\.\d+){3})$/.test(new URL(url).hostname);
}

// Stands for a socket to any other host: it sends nothing and never opens.
export function silentSocket() {
    return { readyState: 0, close() {} };
}
