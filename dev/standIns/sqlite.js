import sqlite from 'node-sqlite3-wasm';

// Real SQLite behind the part of expo-sqlite's interface that the app uses.
export async function openNodeSqlite(path) {
    const database = new sqlite.Database(path);
    // The phone starts with foreign keys off. This build takes WAL only with an exclusive lock.
    database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');

    return {
        execAsync: async (statements) => database.exec(statements),
        runAsync: async (statement, values) => database.run(statement, values),
        getAllAsync: async (statement, values) => database.all(statement, values),
        getFirstAsync: async (statement, values) => database.get(statement, values),
        isInTransactionAsync: async () => database.inTransaction,
        closeAsync: async () => database.close(),
    };
}
