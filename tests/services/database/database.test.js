import { readFileSync, writeFileSync } from 'node:fs';
import { openDatabase } from '../../../services/database/database';
import { setNames } from '../../../services/database/devices';
import { deleteNetwork } from '../../../services/database/networks';
import { newPhone, openNetworkWith, restart } from '../../support/world';

test('a file that is not a database is refused and left as it is', async () => {
    const phone = newPhone();
    const contents = 'not a database '.repeat(100);
    writeFileSync(phone.databasePath, contents);

    await expect(openDatabase(phone)).rejects.toMatchObject({ kind: 'cannotOpen' });

    expect(readFileSync(phone.databasePath, 'utf8')).toBe(contents);
});

test('a database from a newer version is refused and left as it is', async () => {
    const phone = newPhone();
    const connection = await phone.openSqlite();
    await connection.execAsync('PRAGMA user_version = 999');
    await connection.closeAsync();
    const contents = readFileSync(phone.databasePath);

    await expect(openDatabase(phone)).rejects.toMatchObject({ kind: 'newerVersion' });

    expect(readFileSync(phone.databasePath)).toEqual(contents);
});

test('names and values are there after a restart', async () => {
    const world = await openNetworkWith([
        { address: 1, name: "Hall'; DROP TABLE devices; --", sensors: [{ quantity: 'co2', value: 612 }] },
    ]);
    await world.gateway.stop();

    const { network } = await restart(world);

    expect(network.deviceAt(1)).toMatchObject({
        name: "Hall'; DROP TABLE devices; --",
        sensors: [{ lastValue: 612 }],
    });
});

test('a write that fails half way changes nothing', async () => {
    const world = await openNetworkWith([
        { address: 1, name: 'Hall' },
        { address: 2, name: 'Loft' },
    ]);
    const clashing = world.network.bondedDevices().map(({ id }) => ({ id, name: 'Same' }));

    await expect(world.network.saveDevices((sql) => setNames(sql, clashing))).rejects.toMatchObject({
        kind: 'writeFailed',
    });

    const { network } = await restart(world);
    expect(network.bondedDevices()).toMatchObject([{ name: 'Hall' }, { name: 'Loft' }]);
});

test('deleting a network takes its sensors with it', async () => {
    const { app, network } = await openNetworkWith([{ address: 1 }]);
    await app.closeNetwork();

    await app.database.write((sql) => deleteNetwork(sql, network.id));

    expect(await app.database.read((sql) => sql.all('SELECT * FROM sensors'))).toEqual([]);
});
