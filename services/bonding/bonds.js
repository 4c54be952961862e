// A bond is { id, source, hwId, address, name, replacesId, state, sentAt, error }. It never holds the key.
// `source` is qr, nfc, code or manual. `name` is empty if none was typed. `state` is one of:
//
//   waiting      for the bonds ahead of it
//   unbonding    the device that it replaces
//   bonding      `sentAt` is null until the radio is free
//   checking     the reply was lost, and the gateway is being asked
//   reading      bonded, and listing its sensors
//   bonded       done
//   unconfirmed  a manual bond's reply was lost, and `hwId` is what was found at the address
//   failed       `error` says why
import { nextFreeAddress } from '../../utils/addresses';
import { isBonded } from '../../utils/devices';
import { defaultDeviceName, givenName } from '../../utils/names';
import { nextName } from '../../utils/nameSuggestions';

const ENDED_STATES = ['bonded', 'unconfirmed', 'failed'];

export const isUnderWay = (bond) => !ENDED_STATES.includes(bond.state);
export const isWaiting = (bond) => bond.state === 'waiting';
export const hasBonded = (bond) => bond.state === 'bonded';
export const isUnconfirmed = (bond) => bond.state === 'unconfirmed';
export const hasFailed = (bond) => bond.state === 'failed';

export function bondName({ name, hwId }) {
    return name || (hwId ? defaultDeviceName(hwId) : 'New device');
}

// What a bond says once the gateway lists its device, which may not have got the name that was typed.
export function asListed(device) {
    return { hwId: device.hwId, address: device.address, name: givenName(device), error: null };
}

// Everything that holds an address or a name: the devices, and the bonds that are under way.
export function holdersAmong(devices, bonds) {
    return [...devices, ...bonds.filter(isUnderWay).map((bond) => ({ ...bond, name: bondName(bond) }))];
}

// A new device at one of these would keep an unfinished renumbering from being resumed or put back.
function placesInRenumbering(devices) {
    return devices
        .filter(isBonded)
        .flatMap((device) => [{ address: device.renumberOrigin }, { address: device.renumberTarget }]);
}

// The address and name that follow the last bond's. Those of a failed bond are left for its next try.
export function suggestNext(devices, bonds) {
    const last = bonds.filter((bond) => !bond.replacesId).at(-1);
    const holders = holdersAmong(devices, bonds);
    const spokenFor = [...holders, ...bonds.filter(hasFailed)];
    const unclaimed = nextFreeAddress([...spokenFor, ...placesInRenumbering(devices)], last?.address);
    return {
        address: unclaimed ?? nextFreeAddress(holders),
        name: last ? nextName(givenName(last), spokenFor) : '',
    };
}
