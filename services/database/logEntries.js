import { MAX_LOG_ENTRIES } from '../../constants/limits';
import { rowPlaceholders } from './placeholders';

const COLUMNS = ['at', 'direction', 'address', 'hwId', 'command', 'status', 'length', 'payloadHex', 'json'];
// Well under SQLite's limit of 32,766 values in a statement.
const ROWS_PER_INSERT = 500;

// Adds `entries`, and drops the oldest beyond the cap.
export async function appendLogEntries(sql, networkId, entries) {
    for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
        const rows = entries
            .slice(start, start + ROWS_PER_INSERT)
            .map((entry) => [networkId, ...COLUMNS.map((column) => entry[column])]);
        await sql.run(
            `INSERT INTO logEntries (networkId, ${COLUMNS.join(', ')}) VALUES ${rowPlaceholders(rows)}`,
            rows.flat(),
        );
    }
    await sql.run('DELETE FROM logEntries WHERE id <= (SELECT MAX(id) FROM logEntries) - ?', [
        MAX_LOG_ENTRIES,
    ]);
}
