// Builds the log's entries from frames. This is where the device key is kept out of the log.
import { Buffer } from 'buffer';
import { carriesKey } from './frames';

// Enough for the `status` of a full network. It bounds what a chatty gateway can make the phone store.
const MAX_LOGGED_CHARACTERS = 16_000;
const AS_LONG_AS_A_KEY = /[0-9a-f](?:[ :-]?[0-9a-f]){31,999}/gi;

function entry({ at = Date.now(), address = null, payloadHex = '', json = '', ...fields }) {
    return {
        ...fields,
        at,
        address,
        payloadHex: payloadHex.slice(0, MAX_LOGGED_CHARACTERS),
        json: json.slice(0, MAX_LOGGED_CHARACTERS),
    };
}

function about(request) {
    return { command: request.cmd, address: request.addr, hwId: request.args.hwId };
}

// A gateway may echo the key anywhere and in any spelling, so nothing of the frame itself is kept.
function safeFields(request, outcome) {
    const { id, cmd, addr, args } = request;
    return { json: JSON.stringify({ id, cmd, addr, hwId: args.hwId, ...outcome }) };
}

export function requestEntry(request) {
    const json = JSON.stringify(request);
    const bytes = Buffer.from(json);
    const payload = carriesKey(request) ? safeFields(request) : { json, payloadHex: bytes.toString('hex') };
    return entry({ ...about(request), ...payload, direction: 'out', status: 'ok', length: bytes.length });
}

export function replyEntry(request, frame, { data, error }) {
    const status = error ? 'error' : 'ok';
    const { raw } = frame.message;
    const payload = carriesKey(request)
        ? safeFields(request, { status, code: error?.code ?? undefined })
        : { json: frame.text, payloadHex: typeof raw === 'string' ? raw : '' };
    // Only the reply to a manual bond says which device it was.
    const hwId = request.args.hwId ?? data?.hwId;
    return entry({ ...about(request), ...payload, hwId, direction: 'in', status, length: frame.length });
}

export function noReplyEntry(request, error) {
    const status = error.kind === 'timeout' ? 'timeout' : 'error';
    return entry({ ...about(request), direction: 'in', status, length: 0 });
}

export function nodeSeenEntry(event, frame) {
    const json = JSON.stringify(event);
    return entry({
        command: event.event,
        address: event.addr,
        json,
        direction: 'in',
        status: 'ok',
        length: frame.length,
    });
}

// Even before this link has carried a key, the gateway may repeat one from an earlier link or another phone.
export function unmatchedEntry(frame, { keyWasSent }) {
    const json = keyWasSent ? '' : (frame.text ?? '').replace(AS_LONG_AS_A_KEY, '[hidden]');
    return entry({ command: 'unmatched', json, direction: 'in', status: 'error', length: frame.length });
}
