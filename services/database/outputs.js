import { placeholders, rowPlaceholders } from './placeholders';

export function listOutputs(sql, deviceIds) {
    return sql.all(
        `SELECT * FROM outputs WHERE deviceId IN (${placeholders(deviceIds)}) ORDER BY "index"`,
        deviceIds,
    );
}

// `outputs` holds { index, kind, value }.
export async function saveOutputs(sql, deviceId, outputs) {
    if (outputs.length === 0) return;

    const rows = outputs.map(({ index, kind, value }) => [
        sql.newId(),
        deviceId,
        index,
        kind,
        value,
        value || null,
    ]);
    await sql.run(
        `INSERT INTO outputs (id, deviceId, "index", kind, value, lastLevel) VALUES ${rowPlaceholders(rows)}
         ON CONFLICT (deviceId, "index") DO UPDATE
         SET kind = excluded.kind, value = excluded.value, lastLevel = COALESCE(excluded.lastLevel, lastLevel)`,
        rows.flat(),
    );
}

export async function deleteOutputsExcept(sql, deviceId, indexes) {
    await sql.run(`DELETE FROM outputs WHERE deviceId = ? AND "index" NOT IN (${placeholders(indexes)})`, [
        deviceId,
        ...indexes,
    ]);
}
