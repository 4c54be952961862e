import { idsOf } from '../../utils/ids';
import { rowPlaceholders } from './placeholders';

export function listRenumberTargets(sql, networkId) {
    return sql.all('SELECT hwId, origin, target FROM renumberTargets WHERE networkId = ? ORDER BY target', [
        networkId,
    ]);
}

async function listPlannedDeviceIds(sql, networkId) {
    const rows = await sql.all(
        'SELECT id FROM devices JOIN renumberTargets USING (networkId, hwId) WHERE networkId = ?',
        [networkId],
    );
    return idsOf(rows);
}

async function insertTargets(sql, networkId, targets) {
    if (targets.length === 0) return;
    const rows = targets.map(({ hwId, origin, target }) => [networkId, hwId, origin, target]);
    await sql.run(
        `INSERT INTO renumberTargets (networkId, hwId, origin, target) VALUES ${rowPlaceholders(rows)}`,
        rows.flat(),
    );
}

// `targets` holds { hwId, origin, target }, and takes the place of whatever was stored.
// Returns the ids of the devices in the old plan and the new.
export async function setRenumberTargets(sql, networkId, targets) {
    const idsBefore = await listPlannedDeviceIds(sql, networkId);
    await sql.run('DELETE FROM renumberTargets WHERE networkId = ?', [networkId]);
    await insertTargets(sql, networkId, targets);
    return [...idsBefore, ...(await listPlannedDeviceIds(sql, networkId))];
}
