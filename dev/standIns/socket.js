import { WebSocket } from 'ws';
import { isLoopback, silentSocket } from './loopback.js';

// A real socket that reports failures as React Native's does on Android: in the close event's reason.
export function openNodeSocket(url) {
    if (!isLoopback(url)) return silentSocket();

    const real = new WebSocket(url);
    let reason = null;
    const socket = {
        get readyState() {
            return real.readyState;
        },
        send: (text) => real.send(text),
        close: () => real.terminate(),
    };

    real.on('error', ({ message }) => {
        reason = message.replace(
            /^Unexpected server response: (\d+)/,
            "Expected HTTP 101 response but was '$1'",
        );
    });
    real.on('open', () => socket.onopen?.());
    real.on('message', (data, isBinary) => socket.onmessage?.({ data: isBinary ? data : data.toString() }));
    real.on('close', (code) => socket.onclose?.({ code, reason }));
    return socket;
}
