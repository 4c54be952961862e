// Turns every error into a title and a sentence that says what to do. Raw replies belong in the Log.
import { StorageError } from './database/errors';
import { GatewayError } from './gateway/errors';

const MAX_GATEWAY_TEXT_LENGTH = 200;

const message = (title, text) => ({ title, text });

// An obstacle that the phone found by itself and has already put into words, which can name a device.
export class DescribedError extends Error {
    constructor({ title, text }) {
        super(`${title}. ${text}`);
        this.name = 'DescribedError';
        this.description = message(title, text);
    }
}

const REFUSALS = {
    address_in_use: message(
        'Address in use',
        'Another device has just taken that address. Choose a free one.',
    ),
    already_bonded: message(
        'Already bonded',
        'This device is already in a network. Unbond it there or reset it, then try again.',
    ),
    bond_failed: message(
        'The device did not bond',
        'Check that it is powered, in range and not in another network, then try again.',
    ),
    busy: message('The gateway is busy', 'The gateway has too many requests waiting. Try again in a moment.'),
    invalid_request: message(
        'Request not accepted',
        'The gateway did not understand the request. Its firmware may need an update.',
    ),
    node_unreachable: message(
        'Device unreachable',
        'The device did not answer. Check its power and range, then try again.',
    ),
    not_bonded: message(
        'Device not bonded',
        'The gateway no longer has this device at that address. Check the list and try again.',
    ),
    not_empty: message(
        'The gateway is not empty',
        'A device has just been bonded to it. Join its network instead.',
    ),
    wrong_device: message(
        'The device has moved',
        'Another device now has that address, so nothing was changed. Try again.',
    ),
};

const GATEWAY_FAULTS = {
    unreachable: message(
        'Gateway unreachable',
        'Check that the gateway is switched on and on the same network as this phone.',
    ),
    incompatible: message(
        'Not a compatible gateway',
        'Something else answered at this host and port. Check both.',
    ),
    differentGateway: message(
        'A different gateway answered',
        "This host now belongs to another network's gateway, so Hopwise is leaving it alone.",
    ),
    offline: message(
        'Gateway offline',
        'The gateway is offline, so nothing was sent. Try again when it is back.',
    ),
    withdrawn: message('The radio is busy', 'The radio stayed busy for 5 s, so nothing was sent. Try again.'),
    changing: message(
        'The gateway is being changed',
        'Another phone may be bonding a device to it. Try again in a moment.',
    ),
    timeout: message('No reply', 'The gateway did not reply in time. Try again.'),
    dropped: message(
        'Link lost',
        'The link dropped before the gateway replied. Check the result when it is back.',
    ),
    malformed: message(
        'Unreadable reply',
        "The gateway's reply could not be understood. The Log has the details.",
    ),
    notCarriedOut: message(
        'Nothing changed',
        'No reply came, and the gateway shows no change. It is safe to try again.',
    ),
};

const STORAGE_FAULTS = {
    cannotOpen: message(
        'Your data could not be opened',
        'Nothing has been deleted. Free some storage on this phone, then try again.',
    ),
    newerVersion: message(
        'Update Hopwise',
        'Your data was saved by a newer version and has not been touched. Update the app to open it.',
    ),
    readFailed: message('Could not load', "Hopwise could not read this phone's storage. Try again."),
    writeFailed: message(
        'Could not save',
        "Hopwise could not write to this phone's storage. Free some space, then try again.",
    ),
};

function describeRefusal({ code, gatewayText }) {
    const reason = gatewayText?.trim().slice(0, MAX_GATEWAY_TEXT_LENGTH);
    return (
        REFUSALS[code] ??
        message('The gateway refused', reason || 'The gateway refused without saying why. Try again.')
    );
}

export function describeError(error) {
    if (error instanceof DescribedError) return error.description;
    if (error instanceof StorageError) return STORAGE_FAULTS[error.kind];
    if (error instanceof GatewayError) {
        return error.kind === 'refused' ? describeRefusal(error) : GATEWAY_FAULTS[error.kind];
    }
    return message('Something went wrong', 'Try again. If it keeps happening, restart Hopwise.');
}
