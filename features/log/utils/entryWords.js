import { COORDINATOR_ADDRESS } from '../../../constants/limits';

export const DIRECTIONS = {
    out: { label: 'Out', icon: 'arrow-top-right' },
    in: { label: 'In', icon: 'arrow-bottom-left' },
};

export const RESULTS = {
    ok: { label: 'OK', color: 'live' },
    error: { label: 'Error', color: 'danger' },
    timeout: { label: 'Timeout', color: 'warning' },
};

export function describeAddress(address) {
    if (address === null) return 'No address';
    return address === COORDINATOR_ADDRESS ? 'Coordinator' : `Address ${address}`;
}
