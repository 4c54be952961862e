import { markForEnumeration, markSeen } from '../database/devices';
import { saveOutputs } from '../database/outputs';
import { GatewayError } from '../gateway/errors';
import { Priority } from '../gateway/radioQueue';

// A light that switches long after the tap is worse than one that says it did not.
const WITHDRAW_AFTER_MS = 5000;

function showPending({ store }, output, value) {
    store.setState(({ pendingOutputs }) => ({ pendingOutputs: { ...pendingOutputs, [output.id]: value } }));
}

async function send(network, gateway, output, value) {
    const reply = await gateway.setOutput(network.deviceToAddress(output.deviceId), output.index, value);
    if (reply.index !== output.index) throw new GatewayError('malformed');

    await network.saveDevices(async (sql) => {
        await saveOutputs(sql, output.deviceId, [{ ...output, value: reply.value }]);
        return markSeen(sql, [{ id: output.deviceId, seenAt: Date.now() }]);
    });
}

// Shows `value` as pending until the device reports what is now in force. A failure reverts and rejects.
export async function setOutput(network, output, value) {
    if (network.store.getState().pendingOutputs[output.id] !== undefined) return;

    showPending(network, output, value);
    try {
        await network.onRadio((gateway) => send(network, gateway, output, value), {
            priority: Priority.output,
            withdrawAfterMs: WITHDRAW_AFTER_MS,
        });
    } catch (error) {
        // The device may have switched all the same, so it is asked for its outputs again.
        if (error.outcomeUnknown) {
            await network.saveDevices((sql) => markForEnumeration(sql, [output.deviceId]));
        }
        throw error;
    } finally {
        showPending(network, output, undefined);
    }
}
