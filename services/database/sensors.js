import { placeholders, rowPlaceholders } from './placeholders';

export function listSensors(sql, deviceIds) {
    return sql.all(
        `SELECT * FROM sensors WHERE deviceId IN (${placeholders(deviceIds)}) AND "index" IS NOT NULL ORDER BY "index"`,
        deviceIds,
    );
}

// Makes the stored sensors those that the device listed. A sensor is known by its slot and what it
// measures; one that is no longer listed loses its index and keeps its readings.
export async function setSensors(sql, deviceId, sensors) {
    await sql.run('UPDATE sensors SET "index" = NULL WHERE deviceId = ?', [deviceId]);
    if (sensors.length === 0) return;

    const rows = sensors.map(({ slot, index, quantity, unit }) => [
        sql.newId(),
        deviceId,
        slot,
        index,
        quantity,
        unit,
    ]);
    await sql.run(
        `INSERT INTO sensors (id, deviceId, slot, "index", quantity, unit) VALUES ${rowPlaceholders(rows)}
         ON CONFLICT (deviceId, slot, quantity, unit) DO UPDATE SET "index" = excluded."index"`,
        rows.flat(),
    );
}

// `values` holds { index, value }. Returns the new readings as { sensorKey, readAt, value }.
export async function setLastValues(sql, deviceId, values, readAt) {
    if (values.length === 0) return [];

    const rows = values.map(({ index, value }) => [index, value]);
    return sql.all(
        `WITH latest (sensorIndex, value) AS (VALUES ${rowPlaceholders(rows)})
         UPDATE sensors SET lastValue = latest.value, lastReadAt = ?
         FROM latest WHERE deviceId = ? AND "index" = latest.sensorIndex
         RETURNING key AS sensorKey, lastReadAt AS readAt, lastValue AS value`,
        [...rows.flat(), readAt, deviceId],
    );
}
