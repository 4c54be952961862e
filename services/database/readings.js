import { rowPlaceholders } from './placeholders';

export async function insertReadings(sql, readings) {
    if (readings.length === 0) return;

    const rows = readings.map(({ sensorKey, readAt, value }) => [sensorKey, readAt, value]);
    await sql.run(
        `INSERT OR REPLACE INTO readings (sensorKey, readAt, value) VALUES ${rowPlaceholders(rows)}`,
        rows.flat(),
    );
}
