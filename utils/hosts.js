import { PORT_RANGE } from '../constants/limits';
import { isInRange } from './numbers';

const MAX_HOST_LENGTH = 253;
const HOST_LABEL = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;

function isIpv4(parts) {
    return parts.length === 4 && parts.every((part) => /^(0|[1-9]\d*)$/.test(part) && Number(part) <= 255);
}

// Returns why `host` cannot go into a URL, or null when it can.
export function hostProblem(host) {
    if (host === '') return "Enter the gateway's host";

    const parts = host.split('.');
    if (/^[\d.]+$/.test(host)) return isIpv4(parts) ? null : 'An IP address is four numbers from 0 to 255';
    const isHostName = host.length <= MAX_HOST_LENGTH && parts.every((part) => HOST_LABEL.test(part));
    return isHostName ? null : 'A host name has only letters, digits, hyphens and dots';
}

export function portProblem(port) {
    return isInRange(port, PORT_RANGE)
        ? null
        : `A port is a number from ${PORT_RANGE.min} to ${PORT_RANGE.max}`;
}

export function formatEndpoint({ host, port }) {
    return `${host}:${port}`;
}
