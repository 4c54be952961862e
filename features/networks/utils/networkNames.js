import { formatEndpoint } from '../../../utils/hosts';
import { cleanName, defaultNetworkName, nameKey, nameProblem } from '../../../utils/names';

export function optionalNameProblem(text) {
    return cleanName(text) === '' ? null : nameProblem(text);
}

// A network that is given no name goes by its host.
export function nameOrHost({ name = '', host }) {
    return cleanName(name) || defaultNetworkName(host);
}

// The name that the user gave a saved network, or '' if it goes by its host.
export function givenName({ name, host }) {
    return name === defaultNetworkName(host) ? '' : name;
}

// Every word of `text` has to be somewhere in the name, host or port.
export function searchNetworks(networks, text) {
    const words = nameKey(text).split(' ');
    return networks.filter((network) => {
        const searched = nameKey(`${network.name} ${formatEndpoint(network)}`);
        return words.every((word) => searched.includes(word));
    });
}
