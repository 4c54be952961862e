export function listPendingBonds(sql, networkId) {
    return sql.all('SELECT * FROM pendingBonds WHERE networkId = ? ORDER BY address', [networkId]);
}

export function findPendingBond(sql, id) {
    return sql.first('SELECT * FROM pendingBonds WHERE id = ?', [id]);
}

// It takes the place of any earlier try for the same device, and of an unanswered one at the same address.
export async function savePendingBond(sql, networkId, bond, { inFlight }) {
    const { id, source, hwId, address, name, replacesId } = bond;
    await sql.run('DELETE FROM pendingBonds WHERE networkId = ? AND address = ? AND hwId IS NULL', [
        networkId,
        address,
    ]);
    await sql.run(
        `INSERT OR REPLACE INTO pendingBonds (id, networkId, source, hwId, address, name, replacesId, inFlight)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, networkId, source, hwId, address, name, replacesId, inFlight],
    );
}

export async function setPendingHwId(sql, id, hwId) {
    await sql.run('UPDATE OR REPLACE pendingBonds SET hwId = ? WHERE id = ?', [hwId, id]);
}

export async function setFoundHwId(sql, id, hwId) {
    await sql.run('UPDATE pendingBonds SET foundHwId = ? WHERE id = ?', [hwId, id]);
}

export async function markSettled(sql, id) {
    await sql.run('UPDATE pendingBonds SET inFlight = 0 WHERE id = ?', [id]);
}

export async function markDismissed(sql, id) {
    await sql.run('UPDATE pendingBonds SET dismissed = 1 WHERE id = ?', [id]);
}

export async function deletePendingBond(sql, id) {
    await sql.run('DELETE FROM pendingBonds WHERE id = ?', [id]);
}
