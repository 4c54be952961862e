// What to tell someone whose gateway could not be reached, or was not one.
import { DEFAULT_PORT } from '../../../constants/limits';
import { formatEndpoint, looksLikeIpAddress, subnetOf } from '../../../utils/hosts';

const NO_WIFI = {
    icon: 'wifi-off',
    question: 'Wi-Fi on?',
    advice: "This phone is not using Wi-Fi. Join the gateway's Wi-Fi, even if it has no internet.",
};
const MOBILE_DATA = {
    icon: 'signal-cellular-2',
    question: 'Mobile data off?',
    advice: 'This phone is using mobile data, which can take over from a Wi-Fi that has no internet.',
};
const HOST_NAME = {
    icon: 'form-textbox',
    question: 'Host name right?',
    advice: "Not every Wi-Fi can look names up. Try the gateway's IP address.",
};
const POWER = {
    icon: 'power',
    question: 'Gateway switched on?',
    advice: 'Give it a minute after a restart.',
};
const PERMISSION = {
    icon: 'shield-check-outline',
    question: 'Local network allowed?',
    advice: 'Hopwise needs it to reach gateways.',
    isInSettings: true,
};
const STILL_STARTING = {
    icon: 'timer-sand',
    question: 'Gateway still starting?',
    advice: 'Give it a minute. If it stays silent, restart it.',
};
const WRONG_HOST = {
    icon: 'router-wireless',
    question: 'Right host?',
    advice: 'Other equipment may have this address now. Find gateways shows where yours is.',
};
const WRONG_PORT = {
    icon: 'numeric',
    question: 'Right port?',
    advice: `Gateways use ${DEFAULT_PORT} unless it was changed. Their web page is often on another port.`,
};
const FIRMWARE = {
    icon: 'update',
    question: 'Firmware up to date?',
    advice: "Ask the gateway's maker whether it works with Hopwise.",
};

function sameWifi(host, phoneAddress) {
    const isElsewhere = phoneAddress && looksLikeIpAddress(host) && subnetOf(host) !== subnetOf(phoneAddress);
    return {
        icon: 'wifi',
        question: 'Same Wi-Fi?',
        advice: isElsewhere
            ? `This phone is on ${subnetOf(phoneAddress)}, but the gateway's address is on ${subnetOf(host)}.`
            : 'A guest Wi-Fi often keeps phones away from other equipment.',
    };
}

// `connection` is the Wi-Fi adapter's description of the phone's own.
export function whyOutOfReach(host, { isOnWifi, address, usesMobileData }) {
    return [
        isOnWifi ? sameWifi(host, address) : NO_WIFI,
        usesMobileData && MOBILE_DATA,
        !looksLikeIpAddress(host) && HOST_NAME,
        POWER,
        PERMISSION,
    ].filter(Boolean);
}

// For a gateway that a search did not find. If it found others, the permission is not at fault.
export function whyMissing(host, { connection, gateways }) {
    return whyOutOfReach(host, connection).filter((cause) => cause !== PERMISSION || gateways.length === 0);
}

// For a connection that failed. The likeliest comes first.
export function likelyCauses({ symptom }, host, connection) {
    if (!symptom) return whyOutOfReach(host, connection);
    if (symptom === 'silent') return [STILL_STARTING, WRONG_PORT];
    if (symptom === 'webServer') return [WRONG_PORT, WRONG_HOST];
    return [WRONG_HOST, WRONG_PORT, FIRMWARE];
}

export function whatHappened({ symptom }, endpoint) {
    const where = formatEndpoint(endpoint);
    const sentences = {
        silent: `The connection to ${where} opened, but nothing answered.`,
        webServer: `A web server answered at ${where}.`,
        hungUp: `${where} hung up on the first request.`,
        foreignReply: `${where} sent a reply that Hopwise cannot read.`,
    };
    return sentences[symptom] ?? `No reply from ${where}.`;
}
