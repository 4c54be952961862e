import { hasBonded, hasFailed, isUnconfirmed, isUnderWay, isWaiting } from '../../../services/bonding/bonds';
import { describeError } from '../../../services/errorMessages';
import { addressToRetry } from './draft';

// The five ways that a bond is shown, in the order in which they are counted.
const STAGES = [
    { word: 'Waiting', color: 'inkSoft', icon: 'clock-outline', has: isWaiting },
    {
        word: 'Bonding',
        color: 'accent',
        icon: 'access-point',
        has: (bond) => isUnderWay(bond) && !isWaiting(bond),
    },
    { word: 'Done', color: 'live', icon: 'check-circle-outline', has: hasBonded },
    { word: 'To confirm', color: 'warning', icon: 'help-circle-outline', has: isUnconfirmed },
    { word: 'Failed', color: 'danger', icon: 'alert-circle-outline', has: hasFailed },
];

export const titleOf = (bond) => (bond.replacesId ? 'Replace device' : 'Add device');

export const stageOf = (bond) => STAGES.find((stage) => stage.has(bond));

// The stages that have any of `bonds`, each with a `label` such as "2 waiting".
export function countByStage(bonds) {
    return STAGES.filter(({ has }) => bonds.some(has)).map((stage) => ({
        ...stage,
        label: `${bonds.filter(stage.has).length} ${stage.word.toLowerCase()}`,
    }));
}

export function describeCounts(bonds) {
    return countByStage(bonds)
        .map(({ label }) => label)
        .join(', ');
}

function describeTakenAddress(bond, holders) {
    const next = addressToRetry(bond, [...holders, bond]);
    return {
        title: `Address ${bond.address} was taken`,
        text: `Another device got there first. ${next ? `The next free address is ${next}.` : 'Unbond a device to make room.'}`,
    };
}

// A title and a sentence that says what to do next.
export function describeFailure(bond, holders) {
    const { kind, code } = bond.error;
    if (code === 'address_in_use') return describeTakenAddress(bond, holders);
    if (kind === 'offline') {
        return {
            title: 'Not sent',
            text: 'The link dropped before its turn. Try again once the gateway is connected.',
        };
    }
    if (kind === 'notCarriedOut') {
        return {
            title: 'Not bonded',
            text: 'The gateway does not list this device. It is safe to try again.',
        };
    }

    const message = describeError(bond.error);
    if (code === 'bond_failed' && bond.source === 'manual') {
        return {
            ...message,
            text: 'No device answered. Check its power and range, then press its button and try again.',
        };
    }
    return message;
}
