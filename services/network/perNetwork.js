// For work that must outlive its screen but not its network. Returns a function that gives the same
// `create(network)` for as long as that network is open, and a new one when it is opened again.
export function perNetwork(create) {
    const created = new WeakMap();
    return (network) => {
        if (!created.has(network)) created.set(network, create(network));
        return created.get(network);
    };
}
