import { isLoopback, silentSocket } from '../standIns/loopback';

export function openPreviewSocket(url) {
    return isLoopback(url) ? new WebSocket(url) : silentSocket();
}
