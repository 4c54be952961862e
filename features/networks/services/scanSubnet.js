import PQueue from 'p-queue';
import { visitGateway } from '../../../services/gateway/visit';
import { formatEndpoint, neighboursOf, portProblem } from '../../../utils/hosts';

// Android runs 64 requests at a time and queues the rest unseen. At 48, a silent /24 takes 12 s.
const SIFTS_AT_ONCE = 48;
const SIFT_MS = 2000;
const WHOLE_SCAN_MS = 14_000;

// Runs `task` with a signal that aborts after `ms`, with `outerSignal`, or when the task has ended.
async function withTimeLimit(ms, outerSignal, task) {
    const limit = new AbortController();
    const abort = () => limit.abort();
    const timer = setTimeout(abort, ms);
    outerSignal.addEventListener('abort', abort);
    if (outerSignal.aborted) abort();
    try {
        return await task(limit.signal);
    } finally {
        clearTimeout(timer);
        outerSignal.removeEventListener('abort', abort);
        abort();
    }
}

// Looks for gateways on `port` in the /24 around `address`, and resolves when it has ended.
// Calls `onFound({ host, port, status })` for each, and `onProgress({ done, total })` as hosts are tried.
export async function scanSubnet({ wifi, openSocket }, { address, port, signal, onFound, onProgress }) {
    if (portProblem(port)) throw new RangeError(portProblem(port));

    const hosts = neighboursOf(address);
    const sifts = new PQueue({ concurrency: SIFTS_AT_ONCE });
    let done = 0;

    // Android cannot cancel a WebSocket that is connecting, so a host has to answer plain HTTP first.
    function sift(endpoint, scanSignal) {
        if (scanSignal.aborted) return false;
        const url = `http://${formatEndpoint(endpoint)}/api`;
        return withTimeLimit(SIFT_MS, scanSignal, (siftSignal) => wifi.answersHttp(url, siftSignal));
    }

    async function tryHost(endpoint, scanSignal) {
        const answers = await sifts.add(() => sift(endpoint, scanSignal));
        if (scanSignal.aborted) return;
        done += 1;
        onProgress({ done, total: hosts.length });
        if (!answers) return;

        // Printers and cameras answer too, and are no failure.
        const status = await visitGateway(openSocket, endpoint, scanSignal).catch(() => null);
        if (status && !scanSignal.aborted) onFound({ ...endpoint, status });
    }

    await withTimeLimit(WHOLE_SCAN_MS, signal, (scanSignal) =>
        Promise.all(hosts.map((host) => tryHost({ host, port }, scanSignal))),
    );
}
