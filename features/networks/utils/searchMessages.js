import { subnetOf } from '../../../utils/hosts';
import { countOf } from '../../../utils/numbers';

function whyImpossible({ isOnWifi, usesMobileData }) {
    if (isOnWifi) {
        return {
            title: 'This Wi-Fi cannot be searched',
            text: "It has not given this phone a private address. Enter the gateway's host instead.",
        };
    }
    const join = "Join the gateway's Wi-Fi, then search again.";
    const mobileData = 'If that Wi-Fi has no internet, turn mobile data off.';
    return { title: 'Not on Wi-Fi', text: usesMobileData ? `${join} ${mobileData}` : join };
}

// A { title, text } for a search that did not find what was wanted. Null if it has yet to run its course.
export function whyNothingFound({ phase, connection, port, gateways }) {
    if (phase === 'impossible') return whyImpossible(connection);
    if (phase !== 'finished') return null;

    const where = `on port ${port} in ${subnetOf(connection.address)}`;
    if (gateways.length === 0) return { title: 'No gateways found', text: `None answered ${where}.` };
    return {
        title: 'Gateway not found',
        text: `${countOf(gateways.length, 'other gateway')} answered ${where}, but not this network's.`,
    };
}
