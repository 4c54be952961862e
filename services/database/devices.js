import { idsOf } from '../../utils/ids';
import { cleanName, nameKey } from '../../utils/names';
import { listOutputs } from './outputs';
import { placeholders, rowPlaceholders } from './placeholders';
import { listSensors } from './sensors';

export async function listDevices(sql, networkId) {
    const rows = await sql.all('SELECT id FROM devices WHERE networkId = ?', [networkId]);
    return loadDevices(sql, idsOf(rows));
}

// Devices as the rest of the app knows them: each with its sensors and outputs, in index order.
// `renumberOrigin` and `renumberTarget` are null unless the device is in an unfinished renumbering.
export async function loadDevices(sql, ids) {
    if (ids.length === 0) return [];

    const rows = await sql.all(
        `SELECT devices.*, origin AS renumberOrigin, target AS renumberTarget
         FROM devices LEFT JOIN renumberTargets USING (networkId, hwId) WHERE id IN (${placeholders(ids)})`,
        ids,
    );
    const devices = new Map();
    for (const row of rows) {
        devices.set(row.id, {
            ...row,
            online: Boolean(row.online),
            needsEnumeration: Boolean(row.needsEnumeration),
            wasUnreachable: Boolean(row.wasUnreachable),
            markedForRemoval: Boolean(row.markedForRemoval),
            sensors: [],
            outputs: [],
        });
    }
    for (const sensor of await listSensors(sql, ids)) devices.get(sensor.deviceId).sensors.push(sensor);
    for (const output of await listOutputs(sql, ids)) devices.get(output.deviceId).outputs.push(output);
    return [...devices.values()];
}

// The functions below return the ids of the devices that they changed.

export async function insertDevices(sql, networkId, devices) {
    if (devices.length === 0) return [];

    const rows = devices.map(({ hwId, address, name }) => [
        sql.newId(),
        networkId,
        hwId,
        address,
        name,
        nameKey(name),
        Date.now(),
    ]);
    await sql.run(
        `INSERT INTO devices (id, networkId, hwId, address, name, nameKey, bondedAt) VALUES ${rowPlaceholders(rows)}`,
        rows.flat(),
    );
    return rows.map(([id]) => id);
}

async function runOnDevices(sql, statement, ids) {
    if (ids.length > 0) await sql.run(`${statement} WHERE id IN (${placeholders(ids)})`, ids);
    return ids;
}

// SQLite checks a unique index row by row, so two devices can trade addresses only by way of NULL.
export async function setAddresses(sql, moves) {
    if (moves.length === 0) return [];

    const ids = idsOf(moves);
    const rows = moves.map(({ id, address }) => [id, address]);
    await runOnDevices(sql, 'UPDATE devices SET address = NULL', ids);
    await sql.run(
        `WITH moved (id, address) AS (VALUES ${rowPlaceholders(rows)})
         UPDATE devices SET address = moved.address FROM moved WHERE devices.id = moved.id`,
        rows.flat(),
    );
    return ids;
}

// Names go by way of NULL too.
export async function setNames(sql, renames) {
    if (renames.length === 0) return [];

    const ids = idsOf(renames);
    const rows = renames.map(({ id, name }) => [id, cleanName(name), nameKey(name)]);
    await runOnDevices(sql, 'UPDATE devices SET nameKey = NULL', ids);
    await sql.run(
        `WITH renamed (id, name, nameKey) AS (VALUES ${rowPlaceholders(rows)})
         UPDATE devices SET name = renamed.name, nameKey = renamed.nameKey
         FROM renamed WHERE devices.id = renamed.id`,
        rows.flat(),
    );
    return ids;
}

// `sightings` holds { id, seenAt, rssi }, at most one for each device. A null rssi keeps the stored one.
export async function markSeen(sql, sightings) {
    if (sightings.length === 0) return [];

    const rows = sightings.map(({ id, seenAt, rssi = null }) => [id, seenAt, rssi]);
    await sql.run(
        `WITH seen (id, seenAt, rssi) AS (VALUES ${rowPlaceholders(rows)})
         UPDATE devices
         SET online = 1, wasUnreachable = 0, lastSeenAt = seen.seenAt, rssi = COALESCE(seen.rssi, devices.rssi)
         FROM seen WHERE devices.id = seen.id`,
        rows.flat(),
    );
    return rows.map(([id]) => id);
}

// A device may have been reset by the time it is bonded again, so it is enumerated anew.
export const markUnbonded = (sql, ids) =>
    runOnDevices(sql, 'UPDATE devices SET address = NULL, online = 0, needsEnumeration = 1', ids);
export const markOnline = (sql, ids) => runOnDevices(sql, 'UPDATE devices SET online = 1', ids);
export const markOffline = (sql, ids) => runOnDevices(sql, 'UPDATE devices SET online = 0', ids);
export const markUnreachable = (sql, ids) => runOnDevices(sql, 'UPDATE devices SET wasUnreachable = 1', ids);
export const markForEnumeration = (sql, ids) =>
    runOnDevices(sql, 'UPDATE devices SET needsEnumeration = 1', ids);
export const markEnumerated = (sql, ids) => runOnDevices(sql, 'UPDATE devices SET needsEnumeration = 0', ids);
export const markForRemoval = (sql, ids) => runOnDevices(sql, 'UPDATE devices SET markedForRemoval = 1', ids);
export const unmarkForRemoval = (sql, ids) =>
    runOnDevices(sql, 'UPDATE devices SET markedForRemoval = 0', ids);
export const deleteDevices = (sql, ids) => runOnDevices(sql, 'DELETE FROM devices', ids);
