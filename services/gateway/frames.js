import { Buffer } from 'buffer';
import * as v from 'valibot';
import { GatewayError, REFUSAL_CODES } from './errors';
import { nodeSeenShape, refusalShape, replyShape } from './shapes';

const MAX_FRAME_BYTES = 1_000_000;

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

// Turns whatever the socket delivered into { length, text, message }.
// `text` is null for a binary or oversized frame, and `message` is null unless the text is JSON.
export function readFrame(data) {
    if (typeof data !== 'string') {
        return { length: data?.byteLength ?? data?.size ?? 0, text: null, message: null };
    }

    const length = Buffer.byteLength(data);
    if (length > MAX_FRAME_BYTES) return { length, text: null, message: null };
    return { length, text: data, message: parseJson(data) };
}

export function readNodeSeen(message) {
    const event = v.safeParse(nodeSeenShape, message);
    return event.success ? event.output : null;
}

export function carriesKey(request) {
    return request.cmd === 'bond.smart';
}

function readRefusal(data, request) {
    const { code, message } = v.parse(refusalShape, data);
    return new GatewayError('refused', {
        code: REFUSAL_CODES.includes(code) ? code : null,
        // The gateway's own words may repeat the device key.
        gatewayText: carriesKey(request) ? null : message,
    });
}

// Returns { data } for a success whose data fits `dataShape`, and { error } for anything else.
export function readReply(message, request, dataShape) {
    const reply = v.safeParse(replyShape, message);
    if (!reply.success) return { error: new GatewayError('malformed') };
    if (reply.output.status === 'error') return { error: readRefusal(reply.output.data, request) };

    const data = v.safeParse(dataShape, reply.output.data);
    return data.success ? { data: data.output } : { error: new GatewayError('malformed') };
}
