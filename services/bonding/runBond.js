// Takes one bond to its end. `update(fields)` is told of each step, and nothing here rejects.
import { pause } from '../../utils/pause';
import { findPendingBond } from '../database/pendingBonds';
import { GatewayError } from '../gateway/errors';
import { asListed } from './bonds';
import { bondByButton, bondedDeviceWithId, bondWithKey, retireDevice } from './sendBond';

const LOOK_AGAIN_MS = 500;

const storedBond = (network, id) => network.database.read((sql) => findPendingBond(sql, id));

// Resolves with the device's hwId.
async function send(network, bond, { takeKey, wasGivenUp, update }) {
    // Checked first, so that a working device is never unbonded for a replacement that has nowhere to go.
    const holder = network.deviceAt(bond.address);
    if (holder && holder.id !== bond.replacesId && holder.hwId !== bond.hwId) {
        throw new GatewayError('refused', { code: 'address_in_use' });
    }

    if (bond.replacesId) {
        update({ state: 'unbonding' });
        await retireDevice(network, bond.replacesId);
        // Unbonding waits through a dropped link, and a bond is never sent late.
        if (wasGivenUp()) throw new GatewayError('offline');
    }

    let { hwId } = bond;
    update({ state: 'bonding' });
    await (bond.source === 'manual' ? bondByButton : bondWithKey)(network, bond, {
        takeKey,
        onSent: () => update({ sentAt: Date.now() }),
        onIdentified: (answered) => (hwId = answered),
        onChecking: () => update({ state: 'checking' }),
    });
    return hwId;
}

async function succeed(network, hwId, update) {
    const device = bondedDeviceWithId(network, hwId);
    if (!device) throw new GatewayError('notCarriedOut');

    update({ state: 'reading', ...asListed(device) });
    // A device that does not answer yet stays marked for enumeration, and is asked again later.
    await network.tryToRead(device.id, { enumerate: true });
    update({ state: 'bonded' });
}

async function fail(network, bond, error, update) {
    const pending = await storedBond(network, bond.id).catch(network.reportError);
    update(
        pending?.foundHwId ? { state: 'unconfirmed', hwId: pending.foundHwId } : { state: 'failed', error },
    );
}

export async function runBond(network, bond, turn) {
    try {
        await succeed(network, await send(network, bond, turn), turn.update);
    } catch (error) {
        await fail(network, bond, error, turn.update);
    }
}

// For a bond from before the app was last closed. If it was sent, the heartbeat's `status` decides it.
export async function followBond(network, bond, update) {
    const isUndecided = (pending) => pending?.inFlight && !pending.foundHwId;
    try {
        while (!network.isClosed() && isUndecided(await storedBond(network, bond.id))) {
            await pause(LOOK_AGAIN_MS);
        }
        if (!network.isClosed()) await succeed(network, bond.hwId, update);
    } catch (error) {
        await fail(network, bond, error, update);
    }
}
