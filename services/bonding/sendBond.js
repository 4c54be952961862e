// The commands that a bond sends.
import { deviceWithId, isBonded } from '../../utils/devices';
import { deletePendingBond, savePendingBond, setPendingHwId } from '../database/pendingBonds';
import { meansUnreachable, unbondDevice } from '../network/unbond';

export function bondedDeviceWithId(network, hwId) {
    return deviceWithId(network.bondedDevices(), hwId);
}

const markInFlight = (network, bond) =>
    network.database.write((sql) => savePendingBond(sql, network.id, bond, { inFlight: true }));

// `takeKey` is called only when the radio is free, so nothing else holds the key meanwhile.
export function bondWithKey(network, bond, { takeKey, onSent, onChecking }) {
    return network.change({
        intend: () => markInFlight(network, bond),
        send(gateway) {
            onSent();
            return gateway.bondWithKey(bond, takeKey());
        },
        happened: () => Boolean(bondedDeviceWithId(network, bond.hwId)),
        onChecking,
    });
}

export function bondByButton(network, bond, { onSent, onIdentified, onChecking }) {
    async function send(gateway) {
        onSent();
        try {
            const { hwId } = await gateway.bondByButton(bond.address);
            await network.database.write((sql) => setPendingHwId(sql, bond.id, hwId));
            onIdentified(hwId);
        } catch (error) {
            // If the gateway never tried, a device at that address is not ours and there is nothing to ask.
            if (error.kind === 'refused' && error.code !== 'bond_failed') {
                await network.database.write((sql) => deletePendingBond(sql, bond.id));
            }
            throw error;
        }
    }

    // Without a reply, only the user can say whether it happened.
    return network.change({
        intend: () => markInFlight(network, bond),
        send,
        happened: () => false,
        onChecking,
    });
}

// Frees the address of a device that is being replaced. Its name and readings stay on the phone.
export async function retireDevice(network, deviceId) {
    const device = network.findDevice(deviceId);
    if (!device || !isBonded(device)) return;

    try {
        await unbondDevice(network, deviceId, { keepRecord: true });
    } catch (error) {
        if (!meansUnreachable(error)) throw error;
        await unbondDevice(network, deviceId, { keepRecord: true, coordinatorOnly: true });
    }
}
