import { rowPlaceholders } from './placeholders';

const READINGS_PER_STEP = 20_000;
const SENSORS_PER_STEP = 25;

export async function insertReadings(sql, readings) {
    if (readings.length === 0) return;

    const rows = readings.map(({ sensorKey, readAt, value }) => [sensorKey, readAt, value]);
    await sql.run(
        `INSERT OR REPLACE INTO readings (sensorKey, readAt, value) VALUES ${rowPlaceholders(rows)}`,
        rows.flat(),
    );
}

// Enough of a sensor's readings to draw it from `since` to `until`, oldest first, as { readAt, value }.
// Each bucket of `bucketMs` gives its lowest reading, its highest and its first failure, where an average
// would hide a short spike. The newest reading is always there.
export function listChartReadings(sql, sensorKey, { since, until, bucketMs }) {
    // Beside a lone MIN or MAX, SQLite takes the other columns from the row that won.
    // iOS binds every number as REAL, so without the CAST the division would not round down.
    return sql.all(
        `WITH shown AS (
             SELECT readAt, value, CAST(readAt / ? AS INTEGER) AS bucket
             FROM readings WHERE sensorKey = ? AND readAt BETWEEN ? AND ?
         )
         SELECT readAt, MIN(value) AS value FROM shown WHERE value IS NOT NULL GROUP BY bucket
         UNION SELECT readAt, MAX(value) FROM shown WHERE value IS NOT NULL GROUP BY bucket
         UNION SELECT MIN(readAt), NULL FROM shown WHERE value IS NULL GROUP BY bucket
         UNION SELECT MAX(readAt), value FROM shown HAVING COUNT(*) > 0
         ORDER BY readAt`,
        [bucketMs, sensorKey, since, until],
    );
}

export async function listSensorKeysReadBefore(sql, before) {
    const rows = await sql.all(
        'SELECT key FROM sensors WHERE EXISTS (SELECT 1 FROM readings WHERE sensorKey = key AND readAt < ?)',
        [before],
    );
    return rows.map((row) => row.key);
}

export async function listDeletedSensorKeys(sql) {
    const rows = await sql.all('SELECT key FROM deletedSensors');
    return rows.map((row) => row.key);
}

export async function forgetEmptiedSensors(sql) {
    await sql.run(
        'DELETE FROM deletedSensors WHERE NOT EXISTS (SELECT 1 FROM readings WHERE sensorKey = key)',
    );
}

// Returns how many it deleted, which is at most `limit`.
async function deleteOldestReadings(sql, sensorKey, before, limit) {
    // Asked apart, because SQLite deletes in a single pass only when the statement has no subquery.
    const firstSpared = await sql.first(
        'SELECT readAt FROM readings WHERE sensorKey = ? AND readAt < ? ORDER BY readAt LIMIT 1 OFFSET ?',
        [sensorKey, before, limit],
    );
    const { changes } = await sql.run('DELETE FROM readings WHERE sensorKey = ? AND readAt < ?', [
        sensorKey,
        firstSpared?.readAt ?? before,
    ]);
    return changes;
}

// One short step of deleting what `sensorKeys` read before `before`. Returns the keys that are still to do.
export async function deleteSomeReadings(sql, sensorKeys, before) {
    let allowance = READINGS_PER_STEP;
    let finished = 0;
    for (const sensorKey of sensorKeys.slice(0, SENSORS_PER_STEP)) {
        allowance -= await deleteOldestReadings(sql, sensorKey, before, allowance);
        if (allowance === 0) break;
        finished += 1;
    }
    return sensorKeys.slice(finished);
}
