import PQueue from 'p-queue';
import { StorageError } from './errors';
import { migrations } from './migrations';

async function inTransaction(connection, work) {
    await connection.execAsync('BEGIN');
    try {
        const result = await work();
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has already rolled back by itself.
        if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
        throw error;
    }
}

async function migrate(connection) {
    const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
    if (storedVersion > migrations.length) throw new StorageError('newerVersion');

    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
        await inTransaction(connection, () =>
            connection.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
        );
    }
}

async function connect(openSqlite) {
    let connection;
    try {
        connection = await openSqlite();
        await migrate(connection);
        return connection;
    } catch (error) {
        await connection?.closeAsync();
        throw error instanceof StorageError ? error : new StorageError('cannotOpen', error);
    }
}

// Opens the database and brings it up to date. One that cannot be opened is left as it is.
export async function openDatabase({ openSqlite, newId }) {
    const connection = await connect(openSqlite);
    // The connection is shared, so a query made outside this queue would join whatever transaction is open.
    const queue = new PQueue({ concurrency: 1 });

    // What the query files are handed.
    const sql = {
        newId,
        run: (statement, values = []) => connection.runAsync(statement, values),
        all: (statement, values = []) => connection.getAllAsync(statement, values),
        first: (statement, values = []) => connection.getFirstAsync(statement, values),
    };

    const failAs = (kind) => (cause) => {
        throw new StorageError(kind, cause);
    };

    return {
        read: (work) => queue.add(() => work(sql)).catch(failAs('readFailed')),

        // Runs `work` in one transaction. `onCommitted` gets its result before any other query starts.
        write: (work, onCommitted) =>
            queue.add(async () => {
                const result = await inTransaction(connection, () => work(sql)).catch(failAs('writeFailed'));
                onCommitted?.(result);
                return result;
            }),

        close: () => queue.add(() => connection.closeAsync()),
    };
}
