export function listDeviceNames(sql, networkId) {
    return sql.all('SELECT id, hwId, address, name, nameKey FROM devices WHERE networkId = ?', [networkId]);
}

// Resolves with { networkName, name, address } if a network other than `networkId` has the device bonded.
export function findBondElsewhere(sql, networkId, hwId) {
    return sql.first(
        `SELECT networks.name AS networkName, devices.name, address
         FROM devices JOIN networks ON networks.id = networkId
         WHERE hwId = ? AND networkId <> ? AND address IS NOT NULL`,
        [hwId, networkId],
    );
}
