import { hasFailed, holdersAmong, suggestNext } from '../../../services/bonding/bonds';
import { nextFreeAddress } from '../../../utils/addresses';
import { givenName } from '../../../utils/names';

// A failed bond's own address, or the next one if that has been taken since.
export const addressToRetry = (bond, holders) => nextFreeAddress(holders, bond.address - 1);

// What the form starts with: { address, name, replaced, returning, earlierTry }.
// `replaced` is the device to replace, and `returning` this device's record if it has been here before.
export function draftFor({ code, retryId, replacesId }, devices, bonds) {
    const failed = bonds.filter(hasFailed);
    const ownTry = failed.find((bond) => bond.hwId === code?.hwId);
    const earlierTry = ownTry ?? failed.find((bond) => bond.id === retryId);
    const replaced = devices.find((device) => device.id === (replacesId ?? ownTry?.replacesId));
    const returning = devices.find((device) => device.hwId === code?.hwId);

    const next = suggestNext(devices, bonds);
    const address = earlierTry ? addressToRetry(earlierTry, holdersAmong(devices, bonds)) : next.address;
    if (replaced)
        return { address: replaced.address ?? address, name: givenName(replaced), replaced, earlierTry };

    const named = ownTry ?? returning ?? earlierTry;
    return { address, name: named ? givenName(named) : next.name, returning, earlierTry };
}
