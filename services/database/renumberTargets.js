import { rowPlaceholders } from './placeholders';

export function listRenumberTargets(sql, networkId) {
    return sql.all('SELECT hwId, origin, target FROM renumberTargets WHERE networkId = ? ORDER BY target', [
        networkId,
    ]);
}

// `targets` holds { hwId, origin, target }, and takes the place of whatever was stored.
export async function setRenumberTargets(sql, networkId, targets) {
    await sql.run('DELETE FROM renumberTargets WHERE networkId = ?', [networkId]);
    if (targets.length === 0) return;

    const rows = targets.map(({ hwId, origin, target }) => [networkId, hwId, origin, target]);
    await sql.run(
        `INSERT INTO renumberTargets (networkId, hwId, origin, target) VALUES ${rowPlaceholders(rows)}`,
        rows.flat(),
    );
}
