export function listPendingBonds(sql, networkId) {
    return sql.all('SELECT * FROM pendingBonds WHERE networkId = ?', [networkId]);
}

export function findPendingBond(sql, id) {
    return sql.first('SELECT * FROM pendingBonds WHERE id = ?', [id]);
}

// It takes the place of any earlier try for the same device.
export async function insertPendingBond(sql, networkId, { id, source, hwId, address, name, replacesId }) {
    await sql.run(
        `INSERT OR REPLACE INTO pendingBonds (id, networkId, source, hwId, address, name, replacesId)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, networkId, source, hwId, address, name, replacesId],
    );
}

export async function setPendingHwId(sql, id, hwId) {
    await sql.run('UPDATE OR REPLACE pendingBonds SET hwId = ? WHERE id = ?', [hwId, id]);
}

export async function setFoundHwId(sql, id, hwId) {
    await sql.run('UPDATE pendingBonds SET foundHwId = ? WHERE id = ?', [hwId, id]);
}

export async function markLapsed(sql, id) {
    await sql.run('UPDATE pendingBonds SET lapsed = 1 WHERE id = ?', [id]);
}

export async function deletePendingBond(sql, id) {
    await sql.run('DELETE FROM pendingBonds WHERE id = ?', [id]);
}
