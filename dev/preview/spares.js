import { openPreviewSocket } from './socket';

let gatewayHost = null;

// Opens a socket, and remembers which stand-in gateway spoke last.
export function openWatchedSocket(url) {
    const socket = openPreviewSocket(url);
    socket.addEventListener?.('message', () => (gatewayHost = new URL(url).host));
    return socket;
}

// That gateway's unbonded devices, each as { hwId, key }.
export async function fetchSpares() {
    if (!gatewayHost) return [];
    const response = await fetch(`http://${gatewayHost}/spares.json`);
    return response.json();
}
