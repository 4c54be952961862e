// Checks what a device answered against what is stored, and stores it.
import { markEnumerated, markSeen } from '../database/devices';
import { deleteOutputsExcept, saveOutputs } from '../database/outputs';
import { insertReadings } from '../database/readings';
import { setLastValues, setSensors } from '../database/sensors';

// A reply without a hwId can be matched only by the address that was asked.
export function isFromDevice(reply, askedAddress, device) {
    return reply.hwId === undefined ? device.address === askedAddress : reply.hwId === device.hwId;
}

export function matchesStoredSensors(reply, device) {
    // The stored indexes are in doubt, and a reply without slots could seem to agree with them.
    if (device.needsEnumeration) return false;

    return reply.sensors.every(({ index, slot, quantity, unit }) =>
        device.sensors.some(
            (stored) =>
                stored.index === index &&
                stored.quantity === quantity &&
                stored.unit === unit &&
                (slot === undefined || stored.slot === slot),
        ),
    );
}

export async function saveReading(sql, deviceId, reply, readAt) {
    await insertReadings(sql, await setLastValues(sql, deviceId, reply.sensors, readAt));
    await saveOutputs(sql, deviceId, reply.outputs);
    return markSeen(sql, [{ id: deviceId, seenAt: readAt }]);
}

export async function saveEnumeration(sql, deviceId, reply, readAt) {
    await setSensors(sql, deviceId, reply.sensors);
    await deleteOutputsExcept(
        sql,
        deviceId,
        reply.outputs.map((output) => output.index),
    );
    await markEnumerated(sql, [deviceId]);
    return saveReading(sql, deviceId, reply, readAt);
}
