import { bondQueueOf } from '../../../services/bonding/bondQueue';
import { holdersAmong } from '../../../services/bonding/bonds';
import { markSeen } from '../../../services/database/devices';
import { addressProblem } from '../../../utils/addresses';
import { RenumberError } from './errors';

// Gives one device a free address. Resolves once the gateway's list has been stored.
export async function moveDevice(network, deviceId, address, { onChecking } = {}) {
    const reply = await network.change({
        send(gateway) {
            // Checked when its turn comes, as the address may have been taken while it waited.
            const { bonds } = bondQueueOf(network).store.getState();
            const problem = addressProblem(address, holdersAmong(network.bondedDevices(), bonds));
            if (problem) throw new RenumberError({ title: 'The move was not sent', text: `${problem}.` });
            return gateway.moveDevice(network.deviceToAddress(deviceId), address);
        },
        happened: () => network.findDevice(deviceId)?.address === address,
        onChecking,
    });
    if (!reply) return;

    // The device has just answered. The next step of a plan need not wait for that to be noted.
    const sighting = { id: deviceId, seenAt: Date.now() };
    network.saveDevices((sql) => markSeen(sql, [sighting])).catch(network.reportError);
}
