const EDITABLE_COLUMNS = [
    'name',
    'host',
    'port',
    'rfChannel',
    'txPower',
    'autoRead',
    'intervalSec',
    'onlineTimeoutSec',
    'loggingOn',
    'logRetentionDays',
    'importOfferDismissed',
    'lastConnectedAt',
];

function toNetwork(row) {
    return (
        row && {
            ...row,
            autoRead: Boolean(row.autoRead),
            loggingOn: Boolean(row.loggingOn),
            importOfferDismissed: Boolean(row.importOfferDismissed),
        }
    );
}

// Most recently used first, each with the number of its bonded devices.
export async function listNetworks(sql) {
    const rows = await sql.all(`
        SELECT *, (SELECT COUNT(address) FROM devices WHERE networkId = networks.id) AS deviceCount
        FROM networks ORDER BY COALESCE(lastConnectedAt, createdAt) DESC`);
    return rows.map(toNetwork);
}

export async function findNetwork(sql, id) {
    return toNetwork(await sql.first('SELECT * FROM networks WHERE id = ?', [id]));
}

export async function findNetworkByGateway(sql, gatewayId) {
    return toNetwork(await sql.first('SELECT * FROM networks WHERE gatewayId = ?', [gatewayId]));
}

export async function insertNetwork(sql, { gatewayId, name, host, port, rfChannel, txPower }) {
    const id = sql.newId();
    await sql.run(
        `INSERT INTO networks (id, gatewayId, name, host, port, rfChannel, txPower, createdAt)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, gatewayId, name, host, port, rfChannel, txPower, Date.now()],
    );
    return id;
}

export async function updateNetwork(sql, id, changes) {
    const columns = EDITABLE_COLUMNS.filter((column) => changes[column] !== undefined);
    const assignments = columns.map((column) => `${column} = ?`).join(', ');
    await sql.run(`UPDATE networks SET ${assignments} WHERE id = ?`, [
        ...columns.map((column) => changes[column]),
        id,
    ]);
}

export async function deleteNetwork(sql, id) {
    await sql.run('DELETE FROM networks WHERE id = ?', [id]);
}
