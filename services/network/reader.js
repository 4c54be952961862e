import { markForEnumeration, markUnreachable } from '../database/devices';
import { GatewayError } from '../gateway/errors';
import { isFromDevice, matchesStoredSensors, saveEnumeration, saveReading } from './deviceReplies';
import { deviceToAddress, findDevice } from './store';

// Reads one device, and stores the values only if they are certainly that device's.
export function createReader({ link, store, records, attempts, reportError }) {
    async function ask(gateway, device, { enumerate, index }) {
        attempts.noteAsked(device.id);
        try {
            const reply = await (enumerate ? gateway.enumerate(device) : gateway.readSensors(device, index));
            attempts.noteAnswered(device.id);
            return reply;
        } catch (error) {
            if (link.isConnected()) attempts.noteFailed(device.id);
            else attempts.noteLinkLost(device.id);
            if (error.code === 'not_bonded') link.check();
            if (error.code === 'node_unreachable' && !device.wasUnreachable) {
                await records.saveDevices((sql) => markUnreachable(sql, [device.id]));
            }
            throw error;
        }
    }

    // Resolves with whether the reply agreed with what is stored.
    async function save(asked, reply, { enumerate }) {
        const readAt = Date.now();
        let agreed = false;
        await records.saveDevices((sql) => {
            const device = findDevice(store, asked.id);
            if (!device) return [];

            agreed =
                isFromDevice(reply, asked.address, device) &&
                (enumerate || matchesStoredSensors(reply, device));
            if (!agreed) return markForEnumeration(sql, [device.id]);
            return (enumerate ? saveEnumeration : saveReading)(sql, device.id, reply, readAt);
        });
        return agreed;
    }

    async function askAndSave(deviceId, { enumerate, sensorId, priority }) {
        const { saving } = await link.onRadio(
            async (gateway) => {
                const device = deviceToAddress(store, deviceId);
                const index = device.sensors.find((sensor) => sensor.id === sensorId)?.index;
                const request = { enumerate: enumerate || device.needsEnumeration, index };
                const reply = await ask(gateway, device, request);
                // Begun here so that replies are saved in order; awaited below so that the radio moves on.
                return { saving: save(device, reply, request) };
            },
            { priority },
        );
        return saving;
    }

    // `options` may have `sensorId` (read only that one), `enumerate` and `priority`.
    async function readDevice(deviceId, options = {}) {
        if (await askAndSave(deviceId, options)) return;

        // Another phone has moved the device or reordered its sensors.
        await link.refresh();
        if (await askAndSave(deviceId, { ...options, enumerate: true })) return;

        attempts.noteFailed(deviceId);
        throw new GatewayError('refused', { code: 'wrong_device' });
    }

    // For a read that the user did not ask for. A device that does not answer shows as offline, so
    // only a fault of the phone's needs telling.
    async function tryToRead(deviceId, options) {
        try {
            await readDevice(deviceId, options);
        } catch (error) {
            if (!(error instanceof GatewayError)) reportError(error);
        }
    }

    return { readDevice, tryToRead };
}
