import { PORT_RANGE } from '../constants/limits';
import { isInRange } from './numbers';

const MAX_HOST_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
const LAST_IN_SUBNET = 254;

const isDigits = (text) => /^\d+$/.test(text);

// A URL reads any host that ends in a number as an IP address. Three numbers and a slip count as one too.
export function looksLikeIpAddress(host) {
    return /(^|\.)(\d+|0x[0-9a-f]*)\.?$/.test(host) || /^(\d+\.){3}[^.]*$/.test(host);
}

function ipAddressProblem(host) {
    const parts = host.split('.');
    if (!/^[\d.]+$/.test(host)) return 'An IP address has only digits and dots';
    if (parts.length !== 4 || !parts.every(isDigits)) {
        return 'An IP address is four numbers with dots between';
    }
    if (parts.some((part) => Number(part) > 255)) return 'The numbers in an IP address go up to 255';
    return parts.some((part) => /^0\d/.test(part)) ? 'Leave out the zeros in front of a number' : null;
}

function hostNameProblem(host) {
    const labels = host.split('.');
    if (!/^[a-z0-9.-]+$/.test(host)) return 'A host name has only a to z, digits, hyphens and dots';
    if (host.length > MAX_HOST_LENGTH || labels.some((label) => label.length > MAX_LABEL_LENGTH)) {
        return 'This host name is too long';
    }
    return labels.some((label) => /^$|^-|-$/.test(label)) ? 'A dot or hyphen is out of place' : null;
}

// Returns why `host` cannot go into a URL, or null when it can.
export function hostProblem(host) {
    if (host === '') return "Enter the gateway's host";
    if (/^\[|:.*:/.test(host)) return 'IPv6 is not supported. Use an IPv4 address or a name';
    if (host.includes(',')) return 'Use dots, not commas';
    if (/\s/.test(host)) return 'A host has no spaces in it';
    return looksLikeIpAddress(host) ? ipAddressProblem(host) : hostNameProblem(host);
}

export function portProblem(port) {
    return isInRange(port, PORT_RANGE) ? null : `Ports go from ${PORT_RANGE.min} to ${PORT_RANGE.max}`;
}

export function formatEndpoint({ host, port }) {
    return `${host}:${port}`;
}

export function isPrivateAddress(ipAddress) {
    return /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./.test(ipAddress);
}

const withLastPart = (ipAddress, part) => ipAddress.replace(/\d+$/, part);

// The /24 around an address, as people write it: "192.168.1.x".
export function subnetOf(ipAddress) {
    return withLastPart(ipAddress, 'x');
}

// Every other host in that /24.
export function neighboursOf(ipAddress) {
    const hosts = Array.from({ length: LAST_IN_SUBNET }, (_, index) => withLastPart(ipAddress, index + 1));
    return hosts.filter((host) => host !== ipAddress);
}
