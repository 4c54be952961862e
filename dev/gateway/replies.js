import { Refusal } from './mesh.js';

// Stands for the bytes on the air: the address, then the data.
function rawBytes(request, data) {
    return Buffer.concat([Buffer.from([request.addr, 0]), Buffer.from(JSON.stringify(data))])
        .subarray(0, 64)
        .toString('hex');
}

// With `echoKeys` it behaves like a careless gateway, which repeats a device key wherever it can.
function withEcho(reply, request, mesh) {
    const key = request.args?.key;
    if (!mesh.echoKeys || !key) return reply;
    return { ...reply, data: { ...reply.data, key, message: `key ${key}` }, raw: key.toLowerCase() };
}

async function replyTo(request, fault, carryOut) {
    try {
        if (fault?.kind === 'refuse') throw new Refusal(fault.code, fault.message);
        const data = await carryOut(request, { delayMs: fault?.kind === 'slow' ? fault.delayMs : 0 });
        return { id: request.id, status: 'ok', data, raw: rawBytes(request, data) };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return {
            id: request.id,
            status: 'error',
            data: { code: error.code, message: error.message },
            raw: '',
        };
    }
}

// Answers one client's request, or fails to in the way that `fault` says.
export async function answer(socket, request, { fault, carryOut, mesh, wait }) {
    if (fault?.kind === 'silent') return;
    if (fault?.kind === 'drop') return socket.terminate();

    const reply = withEcho(await replyTo(request, fault, carryOut), request, mesh);
    request.outcome = reply.status === 'ok' ? 'ok' : reply.data.code;

    if (fault?.kind === 'loseReply') return;
    if (fault?.kind === 'dropAfter') return socket.terminate();
    if (fault?.kind === 'late') await wait(fault.delayMs);
    socket.send(JSON.stringify(reply));
}
