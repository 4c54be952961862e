import { hasFailed, holdersAmong, suggestNext } from '../../../services/bonding/bonds';
import { nextFreeAddress } from '../../../utils/addresses';
import { deviceWithId } from '../../../utils/devices';
import { givenName } from '../../../utils/names';

// A failed bond's own address, or the next one if that has been taken since.
export const addressToRetry = (bond, holders) => nextFreeAddress(holders, bond.address - 1);

// What the form starts with: an `address`, a `name`, and any of these that there is:
//
//   replaced    the device to replace
//   returning   this device's own record, if it has been here before
//   earlierTry  this label's failed bond, or else the one that the user chose to try again
export function draftFor({ code, retryId, replacesId }, devices, bonds) {
    const failed = bonds.filter(hasFailed);
    const ownTry = failed.find((bond) => bond.hwId === code?.hwId);
    const earlierTry = ownTry ?? failed.find((bond) => bond.id === retryId);
    const returning = deviceWithId(devices, code?.hwId);
    const replacedId = replacesId ?? ownTry?.replacesId;
    const replaced = devices.find((device) => device.id === replacedId && device !== returning);

    const next = suggestNext(devices, bonds);
    const freeAddress = earlierTry ? addressToRetry(earlierTry, holdersAmong(devices, bonds)) : next.address;
    const namedBefore = returning && givenName(returning) ? returning : null;
    const name = givenName(replaced ?? ownTry ?? namedBefore ?? earlierTry ?? next);
    return { address: replaced?.address ?? freeAddress, name, replaced, returning, earlierTry };
}
