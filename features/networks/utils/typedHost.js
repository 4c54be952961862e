// The host field takes whatever people type or paste: a bare host, host:port or a whole URL.
import { hostProblem, portProblem } from '../../../utils/hosts';
import { parseWholeNumber } from '../../../utils/numbers';

const SCHEME = /^([a-z]+):\/\//;
// A gateway's own web page is where many people copy its address from.
const PLAIN_SCHEMES = ['ws', 'http'];
// Chat and mail apps put these around an address.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function tidy(text) {
    const visible = text.normalize('NFKC').replace(INVISIBLE_MARKS, '');
    return visible
        .replace(/\s+/g, ' ')
        .replace(/ ?([.:/]) ?/g, '$1')
        .trim()
        .toLowerCase();
}

// Labels and displays pad an address as 192.168.001.040, which a URL would read as octal.
function withoutPadding(host) {
    return /^\d{1,3}(\.\d{1,3}){3}$/.test(host) ? host.split('.').map(Number).join('.') : host;
}

// Returns { scheme, host, port }. The scheme and the port are undefined unless the text has them.
export function readTypedHost(text) {
    const url = tidy(text);
    const [hostAndPort] = url.replace(SCHEME, '').split('/');
    const [, host = hostAndPort, portText] = hostAndPort.match(/^([^:]*):([^:]*)$/) ?? [];
    return {
        scheme: url.match(SCHEME)?.[1],
        host: withoutPadding(host.replace(/\.$/, '')),
        port: portText ? parseWholeNumber(portText) : undefined,
    };
}

// Returns why `text` does not name a gateway, or null when it does.
export function typedHostProblem(text) {
    const { scheme, host, port } = readTypedHost(text);
    if (scheme && !PLAIN_SCHEMES.includes(scheme)) return `Gateways use ws://, not ${scheme}://`;
    return hostProblem(host) ?? (port === undefined ? null : portProblem(port));
}
